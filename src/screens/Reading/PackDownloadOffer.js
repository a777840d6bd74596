import { Button } from '../../components/common/Button';
import { StatusMessage } from '../../components/common/StatusMessage';
import { ThemedText } from '../../components/common/ThemedText';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useObservable } from '../../hooks/useObservable';
import { Download, Signal, WifiOff } from '../../theme/icons';
import { TaskProgress } from './TaskProgress';

/** Offers to download the `packs` that a translation lacks, and shows how that is going. */
export const PackDownloadOffer = ({ packs }) => {
  const { languagePackManager } = useServices();
  const { t } = useLocale();
  const connection = useObservable(
    languagePackManager,
    state => state.connection,
  );
  const size = packs.reduce((sizeMb, pack) => sizeMb + pack.sizeMb, 0);
  const hasFailed = packs.some(pack => pack.state === 'failed');
  const isMetered = connection === 'metered';
  const wifiButtonKey = hasFailed ? 'common.retry' : 'packs.download';

  const handleDownload = () =>
    packs.forEach(pack =>
      languagePackManager.downloadPack(pack.lang, {
        allowsMeteredNetwork: isMetered,
      }),
    );

  if (connection === 'offline') {
    return (
      <StatusMessage icon={WifiOff} tone="warning" title={t('packs.offline')} />
    );
  }
  if (packs.some(pack => pack.state === 'downloading')) {
    return <TaskProgress label={t('packs.downloading', { size })} />;
  }
  return (
    <>
      {hasFailed ? (
        <StatusMessage title={t('translate.downloadFailed')} />
      ) : (
        <ThemedText>{t('translate.needsDownload', { size })}</ThemedText>
      )}
      {isMetered && (
        <StatusMessage
          icon={Signal}
          tone="warning"
          title={t('packs.meteredMessage', { size })}
        />
      )}
      <Button
        icon={Download}
        title={t(isMetered ? 'packs.useMobileData' : wifiButtonKey)}
        onPress={handleDownload}
      />
    </>
  );
};
