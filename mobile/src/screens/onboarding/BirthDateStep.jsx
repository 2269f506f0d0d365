import { ageOn, dayOf, ERRORS, LIMITS, newProfileSchema, shiftDay } from '@ski-buddy/rules';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button, DayField, useSchemaForm } from '../../components';
import { StepPage } from '../../components/onboarding/StepPage';
import { useAccount } from '../../context/account';
import { useKeptInDraft } from '../../hooks/useProfileDraft';

const [, UNDER_AGE] = ERRORS.under_age;
const PICKER_OPENS_DAYS_AGO = 25 * 365;

const today = () => dayOf(new Date());
const ageOf = (birthDate) => ageOn(birthDate, today());
const isPossible = (birthDate) => ageOf(birthDate) >= 0 && ageOf(birthDate) <= LIMITS.maxAge;

const SCHEMA = newProfileSchema
  .pick({ birthDate: true })
  .refine(({ birthDate }) => isPossible(birthDate), {
    path: ['birthDate'],
    error: 'Check the year of your birth date.',
  });

export function BirthDateStep({ values, onNext, ...page }) {
  const { signOut } = useAccount();
  const [refused, setRefused] = useState(false);
  const form = useSchemaForm(SCHEMA, values);
  const birthDate = useWatch({ control: form.control, name: 'birthDate' });
  useKeptInDraft(form);

  const handleContinue = form.handleSubmit(() =>
    ageOf(birthDate) < LIMITS.minAge ? setRefused(true) : onNext(),
  );

  if (refused) {
    return (
      <StepPage
        key="refusal"
        {...page}
        icon="account-cancel-outline"
        tone="alarm"
        title="Sorry, not yet"
        lead={`${UNDER_AGE} No account was made.`}
        onBack={() => setRefused(false)}
        buttons={<Button label="Sign out" onPress={signOut} />}
      />
    );
  }

  const yourAge = birthDate && isPossible(birthDate) ? `That makes you ${ageOf(birthDate)}. ` : '';
  return (
    <StepPage
      {...page}
      icon="cake-variant-outline"
      title="When were you born?"
      lead="Other riders see your age, never the date."
      buttons={
        <>
          <Button label="Continue" onPress={handleContinue} />
          <Button label="Sign out" variant="plain" onPress={signOut} />
        </>
      }
    >
      <DayField
        control={form.control}
        name="birthDate"
        label="Birth date"
        hint={`${yourAge}It cannot be changed later.`}
        max={today()}
        startAt={shiftDay(today(), -PICKER_OPENS_DAYS_AGO)}
      />
    </StepPage>
  );
}
