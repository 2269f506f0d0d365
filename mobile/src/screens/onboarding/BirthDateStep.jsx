import { ageOn, dayOf, ERRORS, LIMITS, newProfileSchema, shiftDay } from '@ski-buddy/rules';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { serverNow } from '../../api/clock';
import { Button, DayField } from '../../components';
import { StepPage } from '../../components/onboarding/StepPage';
import { useAccount } from '../../context/account';

const [, UNDER_AGE] = ERRORS.under_age;
const PICKER_OPENS_DAYS_AGO = 25 * 365;

const today = () => dayOf(serverNow());
const ageOf = (birthDate) => ageOn(birthDate, today());
const isPossible = (birthDate) => ageOf(birthDate) >= 0 && ageOf(birthDate) <= LIMITS.maxAge;

export const birthDateSchema = newProfileSchema
  .pick({ birthDate: true })
  .refine(({ birthDate }) => isPossible(birthDate), {
    path: ['birthDate'],
    error: 'Check the year of your birth date.',
  });

export function BirthDateStep({ control, sources, onNext, ...page }) {
  const { signOut } = useAccount();
  const [refused, setRefused] = useState(false);
  const birthDate = useWatch({ control, name: 'birthDate' });
  const age = birthDate && isPossible(birthDate) ? ageOf(birthDate) : undefined;

  function handleContinue() {
    if (!(age < LIMITS.minAge)) return onNext();
    sources.album.discardUploads();
    setRefused(true);
  }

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

  const yourAge = age === undefined ? '' : `That makes you ${age}. `;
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
        control={control}
        name="birthDate"
        label="Birth date"
        hint={`${yourAge}It cannot be changed later.`}
        max={today()}
        startAt={shiftDay(today(), -PICKER_OPENS_DAYS_AGO)}
      />
    </StepPage>
  );
}
