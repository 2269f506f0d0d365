import { windowFrom } from '@ski-buddy/rules';
import { router, useLocalSearchParams } from 'expo-router';

import { Chip, QueryState, Row, Section, TabScreen } from '../../components';
import { CompanyList } from '../../components/calendar/CompanyList';
import { describeDays } from '../../components/calendar/describeDays';
import { LostEdits } from '../../components/calendar/LostEdits';
import { MyResorts } from '../../components/calendar/MyResorts';
import { ResortChip } from '../../components/calendar/ResortChip';
import { ResortDayNote } from '../../components/calendar/ResortDayNote';
import { UsualWeekOffer } from '../../components/calendar/UsualWeekOffer';
import { useCompany, useOwnCalendar } from '../../hooks/useCalendar';
import { useMarkEditor } from '../../hooks/useMarkEditor';
import { useMe, usePerks } from '../../hooks/useMe';
import { useResortChoices } from '../../hooks/useResortChoices';
import { useToday } from '../../hooks/useToday';
import { useUsualWeek } from '../../hooks/useUsualWeek';
import { openPaywall } from '../../utils/paywall';
import { MyDays } from './MyDays';

export default function CalendarScreen() {
  const { homeResort } = useMe();
  const { anyResort } = usePerks();
  const { resortId } = useLocalSearchParams();
  const choices = useResortChoices(resortId);
  const resort = anyResort ? choices.resort : homeResort;
  const own = useOwnCalendar();
  const company = useCompany(resort.id);
  const today = useToday(resort, company.data?.today);
  const dates = windowFrom(today);
  const editor = useMarkEditor(resort.id);
  const usualWeek = useUsualWeek(resort.id, dates);
  const days =
    own.data && describeDays({ dates, resortId: resort.id, own: own.data, company: company.data });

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
      onRefresh={() => Promise.all([own.refetch(), company.refetch()])}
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
      <Section
        title="Where the company is"
        hint={`Riders free at ${resort.name}. Pick a day to meet them.`}
      >
        <QueryState query={company}>
          {(data) => (
            <CompanyList
              company={data}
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
