import { todayIn } from '@ski-buddy/rules';
import { router, useLocalSearchParams } from 'expo-router';

import { ChipGroup, goBack, PushedScreen, QueryState, Section } from '../../components';
import { CommonGround } from '../../components/profile/CommonGround';
import { NextChance } from '../../components/profile/NextChance';
import { RiderHero } from '../../components/profile/RiderHero';
import { SharedCalendar } from '../../components/profile/SharedCalendar';
import { NextStep } from '../../components/requests/NextStep';
import { stillAhead } from '../../components/requests/ridesOnOffer';
import { SafetyButton } from '../../components/safety/SafetyButton';
import { useMinute } from '../../context/time';
import { useNextSteps } from '../../hooks/useNextSteps';
import { usePasses } from '../../hooks/useResorts';
import { useRider } from '../../hooks/useRider';
import { useSafety } from '../../hooks/useSafety';
import { counted } from '../../utils/words';

const resortOf = (rider, resortId) => rider.resorts.find(({ id }) => id === resortId);

/** The resorts where the rider has free days, or else their home resort. */
function resortsWithDays(rider) {
  const used = rider.resorts.filter(({ id }) => rider.calendar.some((day) => day.resortId === id));
  return used.length > 0 ? used : [resortOf(rider, rider.homeResortId)];
}

/** What picking a half-day does: ask for it, or open our chat. Otherwise nothing. */
function pickerFor(rider, steps) {
  const { state, chatId } = rider.standing;
  if (state === 'chatting') return () => steps.openChat(chatId);
  return steps.mayAsk(rider) ? (ride) => steps.ask(rider, ride) : undefined;
}

function Profile({ rider, resortId, passes, onPick }) {
  const resorts = resortsWithDays(rider);
  const shown = [resortId, rider.sharedHalfDays[0]?.resortId]
    .map((wanted) => resorts.find(({ id }) => id === wanted))
    .find(Boolean);
  const resort = shown ?? resorts[0];

  const now = useMinute();
  const [next] = stillAhead(rider.sharedHalfDays, rider.resorts, now);
  // A cached profile can hold days that have passed.
  const shared = rider.sharedHalfDays
    .filter((ride) => ride.resortId === resort.id && ride.date >= todayIn(resort, now))
    .reduce((halves, { slot }) => halves + (slot === 'all' ? 2 : 1), 0);

  return (
    <>
      <RiderHero rider={rider} />
      {next && (
        <NextChance
          ride={next}
          resort={resortOf(rider, next.resortId)}
          onPress={onPick && (() => onPick(next))}
        />
      )}
      <Section
        title="Next 14 days"
        hint={`You share ${shared ? counted(shared, 'half-day') : 'no half-days'} at ${resort.name}.`}
      >
        {resorts.length > 1 && (
          <ChipGroup
            label="Resort"
            options={resorts.map(({ id, name }) => ({ value: id, label: name }))}
            value={resort.id}
            onChange={(id) => router.setParams({ resortId: id })}
          />
        )}
        <SharedCalendar rider={rider} resort={resort} onPick={onPick} />
      </Section>
      <CommonGround rider={rider} passes={passes} />
    </>
  );
}

export default function ProfileScreen() {
  const { id, resortId, date } = useLocalSearchParams();
  const query = useRider(id);
  const passes = usePasses().data ?? [];
  const steps = useNextSteps();
  const safety = useSafety({ onBlocked: () => goBack() });
  const rider = query.data;

  return (
    <PushedScreen
      title={rider ? `${rider.displayName}, ${rider.age}` : 'Profile'}
      subtitle={rider && `Rides at ${resortOf(rider, rider.homeResortId).name}`}
      actions={rider && <SafetyButton rider={rider} safety={safety} />}
      footer={rider && <NextStep rider={rider} ride={{ resortId, date }} steps={steps} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(data) => (
          <Profile
            rider={data}
            resortId={resortId}
            passes={passes}
            onPick={pickerFor(data, steps)}
          />
        )}
      </QueryState>
    </PushedScreen>
  );
}
