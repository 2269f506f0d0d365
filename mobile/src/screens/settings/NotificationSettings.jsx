import { filtersInUse } from '@ski-buddy/rules';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';

import { Callout, ListRow, ProBadge, SwitchRow } from '../../components';
import { RowGroup } from '../../components/settings/RowGroup';
import { useMe, usePerks } from '../../hooks/useMe';
import { openPaywall } from '../../utils/paywall';
import { counted } from '../../utils/words';
import { useNotificationsDenied, useSetting } from './useSettings';

const ALERTS = {
  icon: 'bell-outline',
  title: 'Alerts',
  detail: 'When a matching rider is free on one of your days. At most one a day.',
};

const OPEN_SETTINGS = Platform.select({
  native: { label: 'Open phone settings', onPress: () => Linking.openSettings() },
});

function AlertRows() {
  const [alertsOn, setAlertsOn] = useSetting('alertsOn');
  const filterCount = filtersInUse(useMe().alertFilters).length;
  if (!usePerks().alerts) {
    const offerPro = () => openPaywall('limit_alerts');
    return <ListRow {...ALERTS} end={<ProBadge />} onPress={offerPro} />;
  }
  return (
    <>
      <SwitchRow {...ALERTS} value={alertsOn} onChange={setAlertsOn} />
      <ListRow
        icon="tune-variant"
        title="Alert filters"
        detail={filterCount ? counted(filterCount, 'filter') : 'Any rider'}
        onPress={() => router.push('/settings/alerts')}
      />
    </>
  );
}

const MAILS = {
  changes: {
    icon: 'calendar-remove-outline',
    title: 'Changes of plan',
    detail: 'A ride or event is changed or called off',
  },
  requests: {
    icon: 'inbox-outline',
    title: 'Requests and rides',
    detail: 'Someone asks, accepts, proposes or confirms',
  },
  messages: {
    icon: 'chat-outline',
    title: 'Unread messages',
    detail: 'Once for each chat, without the words',
  },
  reminders: {
    icon: 'clock-outline',
    title: 'The evening before',
    detail: "Tomorrow's rides and events",
  },
  alerts: { icon: 'bell-outline', title: 'Matching riders', detail: 'Your Pro alerts' },
};

function MailRows({ printed }) {
  const [mailsOn, setMailsOn] = useSetting('mailsOn');
  const [kinds, setKinds] = useSetting('mailKinds');
  return (
    <RowGroup title="Mail">
      <SwitchRow
        icon="email-outline"
        title="Mails"
        detail={
          printed
            ? 'This server prints them in its terminal'
            : 'For news that comes while the app is closed'
        }
        value={mailsOn}
        onChange={setMailsOn}
      />
      {mailsOn &&
        Object.entries(MAILS).map(([kind, row]) => (
          <SwitchRow
            key={kind}
            {...row}
            value={kinds[kind]}
            onChange={(on) => setKinds({ ...kinds, [kind]: on })}
          />
        ))}
    </RowGroup>
  );
}

export function NotificationSettings({ mailIsPrinted }) {
  const denied = useNotificationsDenied();
  return (
    <>
      <RowGroup title="Notifications">
        <AlertRows />
      </RowGroup>
      <MailRows printed={mailIsPrinted} />
      {denied && (
        <Callout
          tone="caution"
          icon="bell-off-outline"
          title="Notifications are turned off"
          action={OPEN_SETTINGS}
        >
          This phone does not allow them for Ski Buddy, so you hear of requests, messages and alerts
          only while the app is open.
        </Callout>
      )}
    </>
  );
}
