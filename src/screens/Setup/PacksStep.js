import { Notice } from '../../components/common/Notice';
import { RequiredPacks } from '../../components/settings/RequiredPacks';
import { useLocale } from '../../context/LocaleContext';
import { ShieldCheck } from '../../theme/icons';

export const PacksStep = () => {
  const { t } = useLocale();

  return (
    <>
      <RequiredPacks />
      <Notice icon={ShieldCheck} title={t('about.privacy')} />
    </>
  );
};
