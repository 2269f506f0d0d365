import { filtersInUse, fortnightOf, nextRidingDay, windowFrom } from '@ski-buddy/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Chip, Column, Row, Section, TabScreen } from '../../components';
import { ResortChip } from '../../components/calendar/ResortChip';
import { ResortDayNote } from '../../components/calendar/ResortDayNote';
import { DateStrip } from '../../components/find/DateStrip';
import { RestingFiltersNote, UnseenNote } from '../../components/find/FindNotes';
import { Narrowing } from '../../components/find/Narrowing';
import { RiderCard } from '../../components/find/RiderCard';
import { useMinute } from '../../context/time';
import { useOwnCalendar, useTurnout } from '../../hooks/useCalendar';
import { useMarkOffer } from '../../hooks/useMarkOffer';
import { useNextSteps } from '../../hooks/useNextSteps';
import { useResortChoices } from '../../hooks/useResortChoices';
import { useSafety } from '../../hooks/useSafety';
import { useScope } from '../../hooks/useScope';
import { useToday } from '../../hooks/useToday';
import { showToast } from '../../services/toasts';
import { space } from '../../theme';
import { longDay } from '../../utils/dates';
import { FilterSheet } from './FilterSheet';
import { NobodyFree } from './NobodyFree';
import { OtherWays } from './OtherWays';
import { TodaysRide } from './TodaysRide';
import {
  LOCALS_HEADING,
  useCountsBeside,
  useFilters,
  useRidersFree,
  useTodaysRides,
  useWithLocals,
} from './useFind';

export default function FindScreen() {
  const params = useLocalSearchParams();
  const [slot, setSlot] = useState();
  const reach = useScope();
  const [filtering, setFiltering] = useState(false);
  const choices = useResortChoices(params.resortId);
  const filters = useFilters();
  const steps = useNextSteps();
  const safety = useSafety();
  const todaysRides = useTodaysRides();

  const { resort } = choices;
  const turnout = useTurnout(resort.id, { ...filters.active, slot });
  const today = useToday(resort, turnout.data?.today);
  const dates = windowFrom(today);
  const opensOn = nextRidingDay(resort, useMinute());
  const ride = {
    resortId: resort.id,
    date: dates.includes(params.date) ? params.date : opensOn,
    ...(slot && { slot }),
  };
  const search = { ...ride, ...filters.active, scope: reach.scope };
  const riders = useRidersFree(search);
  const counts = useCountsBeside(riders, search, turnout);

  const listed = useWithLocals(riders, search);
  const nobodyFree = Boolean(riders.data) && riders.items.length === 0;

  const myDays = useOwnCalendar().data?.calendar ?? [];
  const inScope = reach.scope === 'area' ? resort.linkedIds : [resort.id];
  const myFortnight = fortnightOf(
    myDays.filter((day) => inScope.includes(day.resortId)),
    riders.firstPage?.today ?? today,
  );
  const markMe = useMarkOffer(resort, ride);
  const filterCount = filtersInUse(filters.active).length;

  const showDate = (date) => router.setParams({ date });
  const showResort = ({ id }) => router.setParams({ resortId: id });
  const openCalendar = () =>
    router.navigate({ pathname: '/calendar', params: { resortId: resort.id } });

  function handleMark() {
    markMe();
    showToast({ message: `You are marked as free on ${longDay(ride.date)}`, tone: 'good' });
  }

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

  const renderItem = (rider) =>
    rider === LOCALS_HEADING ? (
      <Section title="Locals" hint="They ride here, but have not marked that day." />
    ) : (
      <RiderCard
        rider={rider}
        ride={ride}
        myFortnight={myFortnight}
        steps={steps}
        safety={safety}
      />
    );

  const list = {
    query: { ...listed, refetch: () => Promise.all([listed.refetch(), turnout.refetch()]) },
    renderItem,
    gap: 'sm',
    footer: riders.data && <OtherWays resort={resort} date={ride.date} nobodyFree={nobodyFree} />,
  };

  return (
    <>
      <TabScreen slim title="Find riders" band={band} list={list}>
        <Column gap="sm" style={{ marginTop: space.sm, marginBottom: -space.sm }}>
          {todaysRides.map((todays) => (
            <TodaysRide key={todays.id} ride={todays} />
          ))}
          <Narrowing resort={resort} {...reach} slot={slot} onSlot={setSlot} />
          {filters.resting && <RestingFiltersNote onForget={() => filters.save(filters.active)} />}
          {markMe && myDays.length === 0 && riders.items.length > 0 && (
            <UnseenNote onMark={handleMark} />
          )}
          {nobodyFree && (
            <NobodyFree
              resort={resort}
              search={search}
              turnout={counts}
              today={today}
              onMark={markMe && handleMark}
              onAddDays={openCalendar}
              onClearFilters={() => filters.save({})}
              onPickDate={showDate}
              onPickResort={(picked) => {
                choices.remember(picked);
                showResort(picked);
              }}
            />
          )}
        </Column>
      </TabScreen>
      {filtering && (
        <FilterSheet
          filters={filters}
          choices={choices}
          date={ride.date}
          slot={slot}
          onPickResort={showResort}
          onClose={() => setFiltering(false)}
        />
      )}
    </>
  );
}
