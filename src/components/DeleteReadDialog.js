import { useLocale } from '../context/LocaleContext';
import { useServices } from '../context/ServicesContext';
import { getReadTitle } from '../services/readSummaries';
import { DeleteDialog } from './common/DeleteDialog';

export const DeleteReadDialog = ({ readId, text, onDeleted, onClose }) => {
  const { historyRepository } = useServices();
  const { t } = useLocale();

  return (
    <DeleteDialog
      title={t('history.deleteTitle')}
      message={t('history.deleteMessage', { title: getReadTitle(text) })}
      successMessage={t('history.deleted')}
      onDelete={() => historyRepository.deleteRead(readId).then(onDeleted)}
      onClose={onClose}
    />
  );
};
