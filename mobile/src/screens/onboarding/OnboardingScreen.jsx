import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { showToast } from '../../components';
import { useAccount } from '../../context/account';
import { useCreateMe } from '../../hooks/useMe';
import { discardDraft, goToStep, useProfileDraft } from '../../hooks/useProfileDraft';
import { STEPS } from './steps';

function useAndroidBack(step) {
  useEffect(() => {
    if (Platform.OS !== 'android' || step === 0) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goToStep(step - 1);
      return true;
    });
    return () => listener.remove();
  }, [step]);
}

export default function OnboardingScreen() {
  const { retry } = useAccount();
  const { step, values } = useProfileDraft();
  const { Step, ...content } = STEPS[step];
  useAndroidBack(step);

  const create = useCreateMe({
    onSuccess: discardDraft,
    onError({ code, message, fields: refused = {} }) {
      // An earlier try went through, and only its answer was lost.
      if (code === 'already_onboarded') return retry();
      const stepAtFault = STEPS.findIndex(({ fields }) => fields.some((name) => name in refused));
      if (stepAtFault >= 0) goToStep(stepAtFault);
      showToast({ message, tone: 'alarm' });
    },
  });

  function handleNext() {
    const { photos, ...profile } = values;
    if (step < STEPS.length - 1) goToStep(step + 1);
    else create.mutate(profile);
  }

  return (
    <Step
      key={step}
      {...content}
      step={step}
      count={STEPS.length}
      values={values}
      busy={create.isPending}
      onNext={handleNext}
      onBack={step > 0 ? () => goToStep(step - 1) : undefined}
    />
  );
}
