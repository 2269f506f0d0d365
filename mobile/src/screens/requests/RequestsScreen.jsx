import { router, useLocalSearchParams } from 'expo-router';

import { Segments, TabScreen } from '../../components';
import { Allowance } from '../../components/requests/Allowance';
import { SafetyButton } from '../../components/safety/SafetyButton';
import { useDateIn } from '../../context/time';
import { useBadges } from '../../hooks/useMe';
import { useNextSteps } from '../../hooks/useNextSteps';
import { usePasses } from '../../hooks/useResorts';
import { useSafety } from '../../hooks/useSafety';
import { useIncomingList } from './useIncomingList';
import { useOutgoingList } from './useOutgoingList';
import { useAllowance } from './useRequests';

export default function RequestsScreen() {
  const box = useLocalSearchParams().box === 'outgoing' ? 'outgoing' : 'incoming';
  const today = useDateIn();
  const passes = usePasses().data ?? [];
  const allowance = useAllowance();
  const badges = useBadges();
  const safety = useSafety();
  const steps = useNextSteps();

  const cardProps = (request) => ({
    request,
    passes,
    end: <SafetyButton variant="plain" rider={request.rider} safety={safety} />,
    onOpenRider: () => router.push(`/riders/${request.rider.id}`),
  });
  const lists = {
    incoming: useIncomingList(cardProps, steps),
    outgoing: useOutgoingList(cardProps, steps),
  };

  return (
    <TabScreen
      overline="Chat opens on a yes"
      title="Requests"
      band={
        <>
          <Segments
            variant="band"
            label="Requests"
            options={[
              { value: 'incoming', label: 'Incoming', count: badges.requests },
              { value: 'outgoing', label: 'Outgoing' },
            ]}
            value={box}
            onChange={(next) => router.setParams({ box: next })}
          />
          {box === 'outgoing' && allowance && (
            <Allowance {...allowance} today={today} color="onBandSoft" />
          )}
        </>
      }
      list={lists[box]}
    />
  );
}
