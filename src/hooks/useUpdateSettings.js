import { useLocale } from '../context/LocaleContext';
import { useServices } from '../context/ServicesContext';
import { useToast } from './useToast';

/** Returns a function that applies a patch to the settings and reports a failure to store it. */
export function useUpdateSettings() {
  const { settingsRepository } = useServices();
  const { t } = useLocale();
  const { showError } = useToast();

  return patch => {
    settingsRepository
      .updateSettings(patch)
      .catch(() => showError(t('common.saveFailed')));
  };
}
