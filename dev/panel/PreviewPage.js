import { useEffect, useState } from 'react';
import { AppFrame } from './AppFrame';
import { CallLog } from './CallLog';
import { ConditionField } from './ConditionField';
import { IncomingControls } from './IncomingControls';
import { StorageControls } from './StorageControls';

const CONDITION_GROUPS = {
  'In front of the camera': ['paper', 'blur', 'dark', 'tooClose'],
  Phone: ['network', 'camera', 'screenReader'],
};

/** The controls keep their values in the URL, so that a reload or a copied link restores them. */
export const PreviewPage = () => {
  const [params, setParams] = useState(new URLSearchParams(location.search));
  const [phone, setPhone] = useState();
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    window.phone = phone;
  }, [phone]);

  function updateParam(name, value) {
    const url = new URL(location.href);
    if (value) {
      url.searchParams.set(name, value);
    } else {
      url.searchParams.delete(name);
    }
    history.replaceState(null, '', url);
    setParams(url.searchParams);
  }

  async function restartApp() {
    setPhone(undefined);
    await phone.flushData();
    setLaunchCount(launchCount + 1);
  }

  async function resetApp(scenarioName) {
    updateParam('scenario', scenarioName);
    await phone.eraseData();
    await restartApp();
  }

  return (
    <div className="page">
      <main>
        <AppFrame key={launchCount} params={params} onReady={setPhone} />
      </main>
      <aside className="panel" aria-labelledby="panel-title">
        <header>
          <h1 id="panel-title">Papertell preview</h1>
          <p>
            These controls stand in for the phone. They are not part of the app.
          </p>
        </header>
        {Object.entries(CONDITION_GROUPS).map(([title, names]) => (
          <fieldset key={title} disabled={!phone}>
            <legend>{title}</legend>
            {names.map(name => (
              <ConditionField
                key={name}
                name={name}
                phone={phone}
                params={params}
                onChange={updateParam}
                onRestart={restartApp}
              />
            ))}
          </fieldset>
        ))}
        <IncomingControls phone={phone} params={params} />
        <StorageControls
          isDisabled={!phone}
          onRestart={restartApp}
          onReset={resetApp}
        />
        <CallLog key={launchCount} phone={phone} />
      </aside>
    </div>
  );
};
