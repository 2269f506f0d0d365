import { CELL_METRES } from '@ski-buddy/rules';

import { Button, Column, ListRow } from '../../components';
import { StepPage } from '../../components/onboarding/StepPage';
import { askForLocation } from '../../services/location';

export function LocationStep({ busy, onNext, ...page }) {
  return (
    <StepPage
      {...page}
      icon="map-marker-radius-outline"
      title="See who is nearby"
      lead="The map can use your location while the app is open. Everything else works without it."
      buttons={
        <>
          <Button
            label="Allow location"
            busy={busy}
            onPress={() => askForLocation().then(onNext, onNext)}
          />
          <Button label="Not now" variant="plain" disabled={busy} onPress={onNext} />
        </>
      }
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
      </Column>
    </StepPage>
  );
}
