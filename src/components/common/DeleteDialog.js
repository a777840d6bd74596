import { useLocale } from '../../context/LocaleContext';
import { useToast } from '../../hooks/useToast';
import { Trash2 } from '../../theme/icons';
import { Dialog } from './Dialog';

/** Asks before calling the async `onDelete`, and reports its outcome. */
export const DeleteDialog = ({ onDelete, successMessage, ...dialogProps }) => {
  const { t } = useLocale();
  const { showError, showSuccess } = useToast();

  const handleConfirm = async () => {
    try {
      await onDelete();
      if (successMessage) {
        showSuccess(successMessage);
      }
    } catch {
      showError(t('common.deleteFailed'));
    }
  };

  return (
    <Dialog
      isDestructive
      icon={Trash2}
      confirmLabel={t('common.delete')}
      closeLabel={t('common.keep')}
      onConfirm={handleConfirm}
      {...dialogProps}
    />
  );
};
