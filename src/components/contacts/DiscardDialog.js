import { useLocale } from '../../context/LocaleContext';
import { TriangleAlert } from '../../theme/icons';
import { Dialog } from '../common/Dialog';

export const DiscardDialog = ({ onDiscard, onClose }) => {
  const { t } = useLocale();

  return (
    <Dialog
      isDestructive
      icon={TriangleAlert}
      title={t('contacts.discardTitle')}
      confirmLabel={t('contacts.discard')}
      closeLabel={t('contacts.keepEditing')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
};
