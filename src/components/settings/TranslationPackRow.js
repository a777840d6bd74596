import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAppTheme } from '../../context/ThemeContext';
import { Languages } from '../../theme/icons';
import { SPACING } from '../../theme/metrics';
import { Button } from '../common/Button';
import { ControlRow } from '../common/ControlRow';
import { DeleteDialog } from '../common/DeleteDialog';
import { ProgressBar } from '../common/ProgressBar';
import { StatusPill } from '../common/StatusPill';
import { DownloadButton } from '../DownloadButton';

export const TranslationPackRow = ({ pack, isRemovable }) => {
  const { languagePackManager } = useServices();
  const { t, formatLanguage } = useLocale();
  const { colors } = useAppTheme();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  const { lang, sizeMb, state } = pack;
  const language = formatLanguage(lang);
  const title = t('packs.translate', { language });
  const downloadTitle = t(
    state === 'failed' ? 'common.retry' : 'packs.download',
  );

  return (
    <>
      <ControlRow
        icon={Languages}
        title={title}
        description={t(`packs.${state}`, { size: sizeMb })}
        descriptionColor={
          state === 'failed' ? colors.errorForeground : undefined
        }
      >
        {state === 'ready' && !isRemovable && (
          <StatusPill text={t('packs.readyStatus')} />
        )}
      </ControlRow>
      {state === 'downloading' && (
        <ProgressBar label={title} style={styles.action} />
      )}
      {(state === 'absent' || state === 'failed') && (
        <DownloadButton
          size="small"
          variant="tinted"
          title={downloadTitle}
          label={`${downloadTitle}: ${title}`}
          sizeMb={sizeMb}
          onDownload={options =>
            languagePackManager.downloadPack(lang, options)
          }
          style={styles.action}
        />
      )}
      {state === 'ready' && isRemovable && (
        <Button
          size="small"
          variant="secondary"
          title={t('packs.remove')}
          label={`${t('packs.remove')}: ${title}`}
          onPress={() => setIsConfirmingRemoval(true)}
          style={styles.action}
        />
      )}
      {isConfirmingRemoval && (
        <DeleteDialog
          title={t('packs.removeTitle')}
          message={t('packs.removeMessage', { language })}
          confirmLabel={t('packs.remove')}
          onDelete={() => languagePackManager.removePack(lang)}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  action: { marginBottom: SPACING.lg },
});
