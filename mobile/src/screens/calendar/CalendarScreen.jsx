import { windowFrom } from '@ski-buddy/rules';
import { router, useLocalSearchParams } from 'expo-router';

import { Chip, QueryState, Row, Section, TabScreen } from '../../components';
import { AreaChip } from '../../components/calendar/AreaChip';
import { ComingUp } from '../../components/calendar/ComingUp';
import { MyResorts } from '../../components/calendar/MyResorts';
import { ResortChip } from '../../components/calendar/ResortChip';
import { ResortDayNote } from '../../components/calendar/ResortDayNote';
import { TurnoutList } from '../../components/calendar/TurnoutList';
import { useOwnCalendar, useTurnout } from '../../hooks/useCalendar';
import { useMe, usePerks } from '../../hooks/useMe';
import { useResortChoices } from '../../hooks/useResortChoices';
import { useRides } from '../../hooks/useRides';
import { useScope } from '../../hooks/useScope';
import { useToday } from '../../hooks/useToday';
import { openPaywall } from '../../utils/paywall';
import { describeDays } from './describeDays';
import { LostEdits } from './LostEdits';
import { MyDays } from './MyDays';
import { useComingUp } from './useComingUp';
import { useMarkEditor } from './useMarkEditor';
import { useUsualWeek } from './useUsualWeek';
import { UsualWeekOffer } from './UsualWeekOffer';

export default function CalendarScreen() {
  const { homeResort } = useMe();
  const { anyResort } = usePerks();
  const { resortId } = useLocalSearchParams();
  const choices = useResortChoices(resortId);
  const resort = anyResort ? choices.resort : homeResort;
  const reach = useScope();
  const own = useOwnCalendar();
  const turnout = useTurnout(resort.id);
  const today = useToday(resort, turnout.data?.today);
  const dates = windowFrom(today);
  const editor = useMarkEditor(resort.id);
  const usualWeek = useUsualWeek(resort.id, dates);
  const rides = useRides().data;
  const comingUp = useComingUp();
  const days =
    own.data &&
    describeDays({ dates, resortId: resort.id, own: own.data, turnout: turnout.data, rides });

  const handlePick = ({ id }) => router.setParams({ resortId: id });

  const band = (
    <>
      <Row wrap>
        <ResortChip
          resort={resort}
          choices={choices}
          locked={!anyResort}
          onLocked={() => openPaywall('limit_resort')}
          onPick={handlePick}
        />
        <Chip
          variant="band"
          icon="bag-suitcase-outline"
          label="Trips"
          onPress={() => router.push('/trips')}
        />
      </Row>
      <ResortDayNote resort={resort} />
    </>
  );

  return (
    <TabScreen
      overline="Next two weeks"
      title="My availability"
      band={band}
      notes={
        <>
          <LostEdits />
          {days && <UsualWeekOffer editor={editor} days={days} usualWeek={usualWeek} />}
        </>
      }
      onRefresh={() => Promise.all([own.refetch(), turnout.refetch(), comingUp.refetch()])}
    >
      <QueryState query={own}>
        {(data) => (
          <>
            <MyDays key={resort.id} editor={editor} days={days} usualWeek={usualWeek} />
            {anyResort && (
              <MyResorts own={data} resortId={resort.id} today={today} onPick={handlePick} />
            )}
          </>
        )}
      </QueryState>
      {comingUp.data?.length > 0 && <ComingUp plans={comingUp.data} />}
      <Section title="Where the company is" hint="Pick a day to meet the riders who are free.">
        {resort.area && (
          <Row>
            <AreaChip resort={resort} {...reach} />
          </Row>
        )}
        <QueryState query={turnout}>
          {(data) => (
            <TurnoutList
              turnout={data}
              today={today}
              onOpenDay={(date) =>
                router.navigate({ pathname: '/', params: { resortId: resort.id, date } })
              }
            />
          )}
        </QueryState>
      </Section>
    </TabScreen>
  );
}
