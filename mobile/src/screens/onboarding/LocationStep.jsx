import { CELL_METRES } from '@ski-buddy/rules';
import { useController, useWatch } from 'react-hook-form';

import { Button, Column, ListRow, SwitchRow } from '../../components';
import { StepPage } from '../../components/onboarding/StepPage';
import { askForLocation } from '../../services/location';

function WomenOnlyChoice({ control }) {
  const { field } = useController({ control, name: 'womenOnly' });
  if (useWatch({ control, name: 'gender' }) !== 'woman') return null;
  return (
    <SwitchRow
      icon="account-question-outline"
      title="Only women can find and ask me"
      detail="Riders state their own gender. You can change this in Settings."
      value={field.value}
      onChange={field.onChange}
    />
  );
}

/** Its one button opens the system's own question, as App Review requires. */
export function LocationStep({ control, busy, onNext, ...page }) {
  // The answer changes nothing here, and a browser's question can be left open for ever.
  function handleContinue() {
    askForLocation().catch(() => {});
    onNext();
  }

  return (
    <StepPage
      {...page}
      icon="map-marker-radius-outline"
      title="See who is nearby"
      lead="The map can use your location while the app is open. Everything else works without it."
      buttons={<Button label="Continue" busy={busy} onPress={handleContinue} />}
    >
      <Column>
        <ListRow
          icon="eye-off-outline"
          title="You start hidden"
          detail="You are not on the map until you choose to be."
        />
        <ListRow
          icon="blur"
          title="Never your exact spot"
          detail={`If you share, your pin is blurred by about ${CELL_METRES} m.`}
        />
        <ListRow
          icon="shield-check-outline"
          title="Meet in public"
          detail="Choose a busy lift or lodge, and tell a friend your plans."
        />
        <WomenOnlyChoice control={control} />
      </Column>
    </StepPage>
  );
}
