import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { ButtonGroup } from '../../components/common/ButtonGroup';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { TopBar } from '../../components/common/TopBar';
import { ContactFields } from '../../components/contacts/ContactFields';
import { DiscardDialog } from '../../components/contacts/DiscardDialog';
import { VoicePicker } from '../../components/settings/VoicePicker';
import { useLocale } from '../../context/LocaleContext';
import { useContactForm } from '../../hooks/useContactForm';
import { useSetting } from '../../hooks/useSetting';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { ListenLangStep, ReadLangStep } from './LanguageSteps';
import { PacksStep } from './PacksStep';
import { ShortcutStep } from './ShortcutStep';
import { SpeedStep } from './SpeedStep';
import { StepHeadline } from './StepHeadline';
import { StepProgress } from './StepProgress';
import { useHardwareBack } from './useHardwareBack';

const STEPS = [
  { name: 'readLang', Content: ReadLangStep, isRequired: true },
  { name: 'listenLang', Content: ListenLangStep, isRequired: true },
  { name: 'voice', Content: VoicePicker },
  { name: 'speed', Content: SpeedStep },
  { name: 'packs', Content: PacksStep },
  { name: 'shortcut', Content: ShortcutStep },
  { name: 'contact', Content: ContactFields },
];

/** Each choice, and the step itself, is stored at once, so Setup resumes after the app closes. */
const SetupScreen = () => {
  const { t } = useLocale();
  const storedStepIndex = useSetting('setupStepIndex');
  const updateSettings = useUpdateSettings();
  const contactForm = useContactForm();
  const [isConfirmingSkip, setIsConfirmingSkip] = useState(false);

  const stepIndex = storedStepIndex in STEPS ? storedStepIndex : 0;
  const { name, Content, isRequired } = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;

  const goBack = () => updateSettings({ setupStepIndex: stepIndex - 1 });
  const goForward = () =>
    updateSettings(
      isLastStep ? { setupDone: true } : { setupStepIndex: stepIndex + 1 },
    );
  const hasUnsavedContact = isLastStep && contactForm.hasUnsavedChanges;

  const handleNext = async () => {
    if (!hasUnsavedContact || (await contactForm.submitForm())) {
      goForward();
    }
  };

  const handleSkip = () =>
    hasUnsavedContact ? setIsConfirmingSkip(true) : goForward();

  useHardwareBack(goBack, stepIndex > 0);

  const topBar = (
    <TopBar onBack={stepIndex > 0 ? goBack : undefined}>
      <StepProgress stepIndex={stepIndex} stepCount={STEPS.length} />
    </TopBar>
  );

  const footer = (
    <ButtonGroup>
      {!isRequired && (
        <Button
          variant="secondary"
          title={t('setup.skip')}
          onPress={handleSkip}
        />
      )}
      <Button
        title={t(isLastStep ? 'setup.finish' : 'setup.next')}
        isLoading={contactForm.status === 'saving'}
        onPress={handleNext}
      />
    </ButtonGroup>
  );

  return (
    <ScreenLayout topBar={topBar} footer={footer} scrollKey={name}>
      <StepHeadline stepName={name} />
      <Content form={contactForm} />
      {isConfirmingSkip && (
        <DiscardDialog
          onDiscard={goForward}
          onClose={() => setIsConfirmingSkip(false)}
        />
      )}
    </ScreenLayout>
  );
};

export default SetupScreen;
