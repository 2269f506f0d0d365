import { View } from 'react-native';

import {
  Badge,
  Button,
  Callout,
  Card,
  confirm,
  goBack,
  ListRow,
  PushedScreen,
  Row,
  Words,
} from '../../components';
import { dropoutWarning, planStatus } from '../../components/chat/planWords';
import { SLOT_ICONS, SLOT_LABELS } from '../../config/labels';
import { tellFriend, useCancelPlan, useConfirmPlan } from '../../hooks/useRidePlan';
import { clockTime, longDay, relativeDay } from '../../utils/dates';

export function PlanDetails({ chat, today, onEdit }) {
  const { id, title, plan, planAwaitsMe } = chat;
  const confirmation = useConfirmPlan(id);
  const cancellation = useCancelPlan(id, { onSuccess: () => goBack(`/chats/${id}`) });
  const warning = dropoutWarning(chat);

  async function handleCallOff() {
    const sure = await confirm({
      title: 'Call off this ride?',
      message: `The plan goes for ${title} too. Your chat stays open.`,
      confirmLabel: 'Call it off',
      cancelLabel: 'Keep the plan',
      icon: 'calendar-remove-outline',
      danger: true,
    });
    if (sure) cancellation.mutate();
  }

  return (
    <PushedScreen
      title="Ride plan"
      subtitle={`With ${title}`}
      backTo={`/chats/${id}`}
      footer={
        planAwaitsMe && (
          <Button
            label="Confirm plan"
            icon="check"
            busy={confirmation.isPending}
            onPress={() => confirmation.mutate(plan)}
          />
        )
      }
    >
      {warning && (
        <Callout role="alert" tone="alarm" icon="alert" title={warning}>
          Check in the chat, or change the plan.
        </Callout>
      )}
      <Card>
        <Row>
          <Badge {...planStatus(chat)} />
        </Row>
        <Words variant="heading" level={2}>
          {relativeDay(plan.date, today, longDay)}
        </Words>
        <View>
          <ListRow
            icon={SLOT_ICONS[plan.slot]}
            tone="warm"
            title={SLOT_LABELS[plan.slot]}
            detail={plan.time ? `Meet at ${clockTime(plan.time)}, resort time` : 'No time set yet'}
          />
          <ListRow
            icon="map-marker-outline"
            tone="warm"
            title={plan.meetPoint ?? plan.resort.name}
            detail={plan.meetPoint ? plan.resort.name : 'No meeting point yet'}
          />
        </View>
        <Button
          variant="outline"
          icon="pencil-outline"
          label="Change plan"
          onPress={() => onEdit('change')}
        />
      </Card>
      <Card variant="rows">
        <ListRow
          icon="share-variant-outline"
          tone="good"
          title="Tell a friend"
          detail="Share who, where and when"
          onPress={() => tellFriend(chat)}
        />
        <ListRow
          icon="repeat"
          title="Ride again"
          detail="Propose another half-day instead"
          onPress={() => onEdit('new')}
        />
        <ListRow
          icon="calendar-remove-outline"
          tone="alarm"
          title="Call off this ride"
          end={null}
          aria-haspopup="dialog"
          onPress={handleCallOff}
        />
      </Card>
    </PushedScreen>
  );
}
