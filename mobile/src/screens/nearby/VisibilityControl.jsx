import { CELL_METRES } from '@ski-buddy/rules';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';

import {
  Button,
  ChipGroup,
  Column,
  SearchSheet,
  showToast,
  whereIs,
  Words,
} from '../../components';
import { optionsOf, VISIBILITY_LABELS } from '../../config/labels';
import { useOnline } from '../../context/online';
import { allowLocation, useLocationPermission, useVisibility } from '../../hooks/useLocation';
import { usePlaceFinder } from '../../hooks/useMap';
import { useMe } from '../../hooks/useMe';

const LOCATION_OFF =
  'Location is off for Ski Buddy. To go live, allow it in your phone’s settings.';

const placeOption = (place) => ({
  value: place.id,
  label: place.name,
  detail: whereIs(place),
  icon: 'map-marker-outline',
});

function whatOthersSee({ visibility, hiding, saving, fixedPlace, online, permission }) {
  if (hiding && !online) return 'Sharing has stopped. Your pin goes as soon as you have signal.';
  if (hiding || saving) return 'Saving…';
  if (visibility === 'hidden')
    return 'You are not on the map. This changes nothing else: riders still see your free days in Find.';
  if (visibility === 'fixed') return `Your pin is at ${fixedPlace.name}, wherever you are.`;
  if (!online) return 'Sharing is paused while you are offline.';
  if (permission === 'undetermined') return 'Sharing is paused. Tap Live to allow location.';
  return `Your pin is blurred by about ${CELL_METRES} m, and moves only while the app is open.`;
}

/** Live, fixed spot or hidden. */
export function VisibilityControl() {
  const { fixedPlace } = useMe();
  const { hide, show, ...state } = useVisibility();
  const online = useOnline();
  const permission = useLocationPermission();
  const [choosing, setChoosing] = useState(false);
  const finder = usePlaceFinder(choosing);
  const denied = permission === 'denied';
  const options = optionsOf(VISIBILITY_LABELS).map((option) => ({
    ...option,
    disabled: denied && option.value === 'live',
  }));

  async function handleChange(visibility) {
    if (visibility === 'fixed') setChoosing(true);
    else if (visibility === 'hidden') hide();
    else if (await allowLocation()) show({ visibility });
    else showToast({ message: LOCATION_OFF, tone: 'caution' });
  }

  return (
    <Column gap="sm">
      <Words variant="label">Show me on the map</Words>
      <ChipGroup
        label="Show me on the map"
        options={options}
        value={state.visibility}
        onChange={handleChange}
      />
      <Words role="status" variant="small" color="inkSoft">
        {whatOthersSee({ ...state, fixedPlace, online, permission })}
        {denied && ` ${LOCATION_OFF}`}
      </Words>
      {denied && Platform.OS !== 'web' && (
        <Button
          compact
          variant="soft"
          label="Open phone settings"
          onPress={() => Linking.openSettings()}
        />
      )}
      <SearchSheet
        open={choosing}
        title="Choose your fixed spot"
        searchLabel="Search towns and resorts"
        {...finder}
        options={finder.query.data?.items.map(placeOption) ?? []}
        value={fixedPlace?.id}
        onChange={(fixedPlaceId) => show({ visibility: 'fixed', fixedPlaceId })}
        onClose={() => setChoosing(false)}
      />
    </Column>
  );
}
