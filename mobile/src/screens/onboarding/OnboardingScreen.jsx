import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { discardDraft, goToStep, useProfileDraft } from '../../api/profileDraft';
import { useSchemaForm } from '../../components';
import { useAccount } from '../../context/account';
import { useCreateMe } from '../../hooks/useMe';
import { useProfileSources } from '../../hooks/useProfileSources';
import { showToast } from '../../services/toasts';
import { schemaOf, STEPS } from './steps';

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

function useKeptInDraft({ subscribe }) {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => useProfileDraft.setState({ values: { ...values } }),
      }),
    [subscribe],
  );
}

// The field may be scrolled out of sight.
const pointAtProblem = () =>
  showToast({ message: 'Something above still needs your answer.', tone: 'alarm' });

export default function OnboardingScreen() {
  const { retry } = useAccount();
  const { step, values } = useProfileDraft();
  const { Step, ...content } = STEPS[step];
  // One form for all the steps, so that an upload still has somewhere to go after Back.
  const form = useSchemaForm(schemaOf(content), values);
  const sources = useProfileSources(form);
  useKeptInDraft(form);
  useAndroidBack(step);

  // Each step is checked only once its own Continue has been pressed.
  useEffect(() => form.reset(form.getValues(), { keepValues: true }), [form, step]);

  const create = useCreateMe({
    onSuccess: discardDraft,
    onError(failure) {
      const { code, message, fields: refused = {} } = failure;
      sources.album.dropMissing(failure);
      // An earlier try went through, and only its answer was lost.
      if (code === 'already_onboarded') return retry();
      const stepAtFault = STEPS.findIndex(({ fields }) => fields.some((name) => name in refused));
      if (stepAtFault >= 0) goToStep(stepAtFault);
      showToast({ message, tone: 'alarm' });
    },
  });

  function handleNext() {
    const { photos, womenOnly, ...profile } = values;
    const whoCanAsk = womenOnly && profile.gender === 'woman' ? 'women' : 'everyone';
    if (step < STEPS.length - 1) goToStep(step + 1);
    else create.mutate({ ...profile, whoCanAsk });
  }

  return (
    <Step
      key={step}
      {...content}
      step={step}
      count={STEPS.length}
      control={form.control}
      sources={sources}
      busy={create.isPending || sources.album.uploading > 0}
      onNext={() => form.handleSubmit(handleNext, pointAtProblem)()}
      onBack={step > 0 ? () => goToStep(step - 1) : undefined}
    />
  );
}
