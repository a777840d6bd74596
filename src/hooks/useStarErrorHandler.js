import { MAX_STAR_COUNT } from '../constants/limits';
import { useLocale } from '../context/LocaleContext';
import { useToast } from './useToast';

/** Returns a rejection handler for `setStarred` that tells the user why the star did not change. */
export function useStarErrorHandler() {
  const { t } = useLocale();
  const { showError } = useToast();

  return error =>
    showError(
      error.code === 'STAR_LIMIT'
        ? t('history.starLimit', { limit: MAX_STAR_COUNT })
        : t('common.saveFailed'),
    );
}
