import { useState } from 'react';
import { getConditionValue } from '../conditions';
import { chooseFile } from '../standIns/imagePicker';

const SAMPLE_TEXT =
  'Hello Amma. We are coming for lunch on Sunday, and the children are bringing you a cake.';

export const IncomingControls = ({ phone, params }) => {
  const [text, setText] = useState(SAMPLE_TEXT);

  const shareText = () => phone.shareReceiver.emitShare({ type: 'text', text });
  const sharePaper = () =>
    phone.shareReceiver.emitPaperShare(getConditionValue(params, 'paper'));
  const launchShortcut = () => phone.cameraShortcut.emitLaunch();

  async function shareFile() {
    const file = await chooseFile();
    if (file) {
      await phone.shareReceiver.emitFileShare(file);
    }
  }

  return (
    <fieldset disabled={!phone}>
      <legend>From outside the app</legend>
      <label className="field wide">
        Text to share
        <input value={text} onChange={event => setText(event.target.value)} />
      </label>
      <button onClick={shareText}>Share the text</button>
      <button onClick={sharePaper}>Share the paper</button>
      <button onClick={shareFile}>Share a file…</button>
      <button onClick={launchShortcut}>Launch shortcut</button>
    </fieldset>
  );
};
