import { Button } from '../../components';
import { StepPage } from '../../components/onboarding/StepPage';

/** A step that asks for some of the profile's fields. */
export function FieldsStep({ groups, control, sources, busy, onNext, ...page }) {
  return (
    <StepPage {...page} buttons={<Button label="Continue" busy={busy} onPress={onNext} />}>
      {groups.map((Fields, index) => (
        <Fields key={index} control={control} sources={sources} />
      ))}
    </StepPage>
  );
}
