import { DAY, LIFETIMES } from '@ski-buddy/rules';
import { router } from 'expo-router';

import { confirm, goBack, MenuButton } from '../../components';
import { safetyActions } from '../../components/safety/SafetyButton';
import { useEndConnection, useLeaveRoom } from '../../hooks/useChats';
import { tellFriend, useRides } from '../../hooks/useRides';
import { useSafety } from '../../hooks/useSafety';
import { shortDay } from '../../utils/dates';

const backToChats = () => goBack('/chats');

export const viewProfile = (rider) => ({
  label: 'View profile',
  icon: 'account-outline',
  onPress: () => router.push(`/riders/${rider.id}`),
});

export function ChatMenu({ chat }) {
  const safety = useSafety({ onBlocked: () => router.dismissTo('/chats') });
  const ending = useEndConnection();
  const leaving = useLeaveRoom({ onSuccess: backToChats });
  const { id, type, title, rider, open, lastRide } = chat;
  const rides = useRides(id).data;

  async function handleEnd() {
    const sure = await confirm({
      title: `End your connection with ${title}?`,
      message: `Neither of you can write here any more, and your rides are called off. ${title} cannot ask you again for ${LIFETIMES.askAgainWait / DAY} days.`,
      confirmLabel: 'End connection',
      icon: 'link-variant-off',
      danger: true,
    });
    if (sure) ending.mutate(id);
  }

  if (type !== 'direct') {
    const leave = {
      label: 'Leave room',
      detail: 'You can join again at any time',
      icon: 'exit-to-app',
      onPress: () => leaving.mutate(id),
    };
    return <MenuButton label="Room options" title={title} actions={[leave]} />;
  }
  if (!rider) return null;
  return (
    <MenuButton
      label={`Options for ${title}, with block and report`}
      title={title}
      actions={[
        viewProfile(rider),
        open && {
          label: 'Tell a friend',
          icon: 'share-variant-outline',
          opensSystemSheet: true,
          onPress: () => tellFriend(rider, rides),
        },
        lastRide && {
          label: 'Report a no-show',
          detail: `For your ride on ${shortDay(lastRide.date)}. ${title} is not told.`,
          icon: 'calendar-remove-outline',
          onPress: () => safety.report(rider, { reason: 'no_show' }),
        },
        open && {
          label: 'End connection',
          detail: 'Close this chat without blocking',
          icon: 'link-variant-off',
          onPress: handleEnd,
        },
        ...safetyActions({ rider, safety }),
      ]}
    />
  );
}
