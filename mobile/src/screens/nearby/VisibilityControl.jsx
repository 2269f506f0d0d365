import { CELL_METRES } from '@ski-buddy/rules';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';

import { chooseVisibility, useSharing } from '../../api/map';
import { Button, ChipGroup, Column, SearchSheet, whereIs, Words } from '../../components';
import { optionsOf, VISIBILITY_LABELS } from '../../config/labels';
import { useOnline } from '../../context/online';
import { allowLocation, useLocationPermission, useVisibility } from '../../hooks/useLocation';
import { showToast } from '../../services/toasts';
import { usePlaceFinder } from './useMap';

const LOCATION_OFF =
  'Location is off for Ski Buddy. To go live, allow it in your phone’s settings.';

const placeOption = (place) => ({
  value: place.id,
  label: place.name,
  detail: whereIs(place),
  icon: 'map-marker-outline',
  place,
});

function whatOthersSee({ visibility, unsent, fixedPlace, online, permission, hadPosition }) {
  if (unsent && online) return 'Saving…';
  if (unsent && visibility === 'hidden')
    return 'Sharing has stopped. Your pin goes as soon as you have signal.';
  if (unsent) return 'Your pin changes as soon as you have signal.';
  if (visibility === 'hidden')
    return 'You are not on the map. This changes nothing else: riders still see your free days in Find.';
  if (visibility === 'fixed') return `Your pin is at ${fixedPlace.name}, wherever you are.`;
  if (!online) return 'Sharing is paused while you are offline.';
  if (permission === 'undetermined') return 'Sharing is paused. Tap Live to allow location.';
  if (permission === 'denied') return 'Only your other devices can share your position.';
  if (hadPosition === null) return 'Finding your position…';
  if (!hadPosition)
    return 'This device gives no position, so it cannot put you on the map. It keeps trying.';
  return `Your pin is blurred by about ${CELL_METRES} m, and moves only while the app is open.`;
}

/** Live, fixed spot or hidden. */
export function VisibilityControl() {
  const state = useVisibility();
  const hadPosition = useSharing((sharing) => sharing.hadPosition);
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
    else if (visibility === 'hidden' || (await allowLocation())) chooseVisibility({ visibility });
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
        {whatOthersSee({ ...state, online, permission, hadPosition })}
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
        value={state.fixedPlace?.id}
        onChange={(_id, { place }) => chooseVisibility({ visibility: 'fixed', fixedPlace: place })}
        onClose={() => setChoosing(false)}
      />
    </Column>
  );
}
