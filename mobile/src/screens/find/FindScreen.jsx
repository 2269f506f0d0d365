import { filtersInUse, fortnightOf, nextRidingDay, windowFrom } from '@ski-buddy/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Chip, Row, TabScreen } from '../../components';
import { ResortChip } from '../../components/calendar/ResortChip';
import { ResortDayNote } from '../../components/calendar/ResortDayNote';
import { DateStrip } from '../../components/find/DateStrip';
import { RestingFiltersNote, UnseenNote } from '../../components/find/FindNotes';
import { RiderCard } from '../../components/find/RiderCard';
import { useMinute } from '../../context/time';
import { useOwnCalendar, useTurnout } from '../../hooks/useCalendar';
import { useMe } from '../../hooks/useMe';
import { useNextSteps } from '../../hooks/useNextSteps';
import { useResortChoices } from '../../hooks/useResortChoices';
import { useSafety } from '../../hooks/useSafety';
import { useToday } from '../../hooks/useToday';
import { longDay } from '../../utils/dates';
import { FilterSheet } from './FilterSheet';
import { NobodyFree } from './NobodyFree';
import { TodaysRide } from './TodaysRide';
import { useCountsBeside, useFilters, useRidersFree, useTodaysRides } from './useFind';

export default function FindScreen() {
  const params = useLocalSearchParams();
  const { homeResortId } = useMe();
  const [filtering, setFiltering] = useState(false);
  const choices = useResortChoices(params.resortId);
  const filters = useFilters();
  const steps = useNextSteps();
  const safety = useSafety();
  const todaysRides = useTodaysRides();

  const { resort } = choices;
  const atHome = resort.id === homeResortId;
  const turnout = useTurnout(resort.id, filters.active);
  const today = useToday(resort, turnout.data?.today);
  const dates = windowFrom(today);
  const opensOn = nextRidingDay(resort, useMinute());
  const ride = { resortId: resort.id, date: dates.includes(params.date) ? params.date : opensOn };
  const search = { ...ride, ...filters.active };
  const riders = useRidersFree(search);
  const counts = useCountsBeside(riders, search, turnout);

  const myDays = useOwnCalendar().data?.calendar.filter((day) => day.resortId === resort.id);
  const myFortnight = fortnightOf(myDays ?? [], riders.firstPage?.today ?? today);
  const filterCount = filtersInUse(filters.active).length;

  const showDate = (date) => router.setParams({ date });
  const showResort = ({ id }) => router.setParams({ resortId: id });
  const openCalendar = () =>
    router.navigate({ pathname: '/calendar', params: { resortId: resort.id } });

  const band = (
    <>
      <Row wrap>
        <ResortChip resort={resort} choices={choices} onPick={showResort} />
        <Chip
          variant="band"
          icon="tune-variant"
          label={filterCount > 0 ? `Filters · ${filterCount}` : 'Filters'}
          aria-haspopup="dialog"
          onPress={() => setFiltering(true)}
        />
      </Row>
      <DateStrip dates={dates} value={ride.date} turnout={counts} onChange={showDate} />
      <ResortDayNote resort={resort} />
    </>
  );

  const unseen = atHome && myDays?.length === 0 && riders.items.length > 0;
  const note = filters.resting ? (
    <RestingFiltersNote onForget={() => filters.save(filters.active)} />
  ) : (
    unseen && <UnseenNote onAddDays={openCalendar} />
  );

  const list = {
    query: { ...riders, refetch: () => Promise.all([riders.refetch(), turnout.refetch()]) },
    renderItem: (rider) => (
      <RiderCard
        rider={rider}
        ride={ride}
        myFortnight={myFortnight}
        steps={steps}
        safety={safety}
        onOpen={() => router.push({ pathname: '/riders/[id]', params: { id: rider.id, ...ride } })}
      />
    ),
    empty: (
      <NobodyFree
        search={search}
        turnout={counts}
        today={today}
        onAddDays={openCalendar}
        onClearFilters={() => filters.save({})}
        onPickDate={showDate}
        onPickResort={(picked) => {
          choices.remember(picked);
          showResort(picked);
        }}
      />
    ),
  };

  return (
    <>
      <TabScreen overline={longDay(ride.date)} title="Find riders" band={band} list={list}>
        {todaysRides.map((todays) => (
          <TodaysRide key={todays.id} ride={todays} />
        ))}
        {note}
      </TabScreen>
      {filtering && (
        <FilterSheet
          filters={filters}
          choices={choices}
          date={ride.date}
          onPickResort={showResort}
          onClose={() => setFiltering(false)}
        />
      )}
    </>
  );
}
