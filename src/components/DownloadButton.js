import { useState } from 'react';
import { useLocale } from '../context/LocaleContext';
import { useServices } from '../context/ServicesContext';
import { Signal, WifiOff } from '../theme/icons';
import { Button } from './common/Button';
import { Dialog } from './common/Dialog';

/**
 * Calls `onDownload` at once on Wi-Fi, asks first on mobile data, and explains when offline.
 * Without `sizeMb` the download belongs to the phone's installer, which asks by itself.
 */
export const DownloadButton = ({ sizeMb, onDownload, ...buttonProps }) => {
  const { languagePackManager } = useServices();
  const { t } = useLocale();
  const [blockingConnection, setBlockingConnection] = useState(null);

  const closeDialog = () => setBlockingConnection(null);

  const handlePress = () => {
    const { connection } = languagePackManager.getState();
    if (connection === 'offline' || (connection === 'metered' && sizeMb)) {
      setBlockingConnection(connection);
    } else {
      onDownload({ allowsMeteredNetwork: false });
    }
  };

  return (
    <>
      <Button variant="secondary" onPress={handlePress} {...buttonProps} />
      {blockingConnection === 'offline' && (
        <Dialog
          icon={WifiOff}
          title={t('packs.needsWifi')}
          message={t('packs.offline')}
          onClose={closeDialog}
        />
      )}
      {blockingConnection === 'metered' && (
        <Dialog
          icon={Signal}
          title={t('packs.meteredTitle')}
          message={t('packs.meteredMessage', { size: sizeMb })}
          confirmLabel={t('packs.useMobileData')}
          closeLabel={t('common.cancel')}
          onConfirm={() => onDownload({ allowsMeteredNetwork: true })}
          onClose={closeDialog}
        />
      )}
    </>
  );
};
