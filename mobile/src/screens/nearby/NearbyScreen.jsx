import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button, Callout, EmptyState, Segments, TabScreen } from '../../components';
import { EventCard } from '../../components/events/EventCard';
import { PinRow } from '../../components/map/PinRow';
import { useEvents, useHostEvent } from '../../hooks/useEvents';
import { useMe, usePerks } from '../../hooks/useMe';
import { useSafety } from '../../hooks/useSafety';
import { openPaywall } from '../../utils/paywall';
import { EventFilters } from './EventFilters';
import { MapPanel } from './MapPanel';
import { useMap } from './useMap';

const VIEWS = [
  { value: 'map', label: 'Map' },
  { value: 'events', label: 'Events' },
];

const pinList = (map, safety, { mapRiders }) => ({
  query: map,
  renderItem: (pin) => <PinRow pin={pin} origin={map.origin} safety={safety} />,
  empty: (
    <EmptyState
      icon="map-marker-off-outline"
      title="Nobody is on the map"
      message="Riders start hidden. Find shows everyone who is free to ride."
      action={{ label: 'Open Find', variant: 'outline', onPress: () => router.navigate('/') }}
    />
  ),
  footer: map.items.length >= mapRiders && (
    <Callout
      tone="pro"
      icon="lock"
      action={{ label: 'See Pro', onPress: () => openPaywall('limit_map') }}
    >
      These are the nearest {mapRiders} riders. Pro shows everyone.
    </Callout>
  ),
});

const eventList = (events, { resort, date, mine }, myId, safety) => ({
  query: events,
  renderItem: (event) => <EventCard event={event} myId={myId} safety={safety} />,
  empty: (
    <EmptyState
      icon="flag-variant-outline"
      title={
        mine ? 'You have no events' : `No events at ${resort.name} ${date ? 'that day' : 'yet'}`
      }
      message={mine ? 'Join one, or host your own.' : 'Host one, and riders there can join you.'}
    />
  ),
});

export default function NearbyScreen() {
  const me = useMe();
  const perks = usePerks();
  const safety = useSafety();
  const hostEvent = useHostEvent();
  const onMap = useLocalSearchParams().view !== 'events';
  const [chosen, setChosen] = useState({ date: null, mine: false });
  const filters = { resort: me.homeResort, ...chosen };
  const where = { resortId: filters.resort.id, ...(filters.date && { date: filters.date }) };
  const map = useMap(onMap);
  const events = useEvents({ ...where, mine: filters.mine }, !onMap);

  const band = (
    <>
      <Segments
        variant="band"
        label="Nearby"
        options={VIEWS}
        value={onMap ? 'map' : 'events'}
        onChange={(view) => router.setParams({ view })}
      />
      {!onMap && <EventFilters filters={filters} onChange={setChosen} />}
    </>
  );

  return (
    <TabScreen
      overline="Riders and events"
      title="Nearby"
      band={band}
      overlap={onMap}
      list={onMap ? pinList(map, safety, perks) : eventList(events, filters, me.id, safety)}
    >
      {onMap ? (
        <MapPanel map={map} safety={safety} />
      ) : (
        <Button
          label="Host an event"
          icon="plus"
          variant="outline"
          onPress={() => hostEvent(where)}
        />
      )}
    </TabScreen>
  );
}
