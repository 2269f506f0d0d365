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

export function NotificationSettings({ serverMails }) {
  const [mailsOn, setMailsOn] = useSetting('mailsOn');
  const denied = useNotificationsDenied();
  return (
    <>
      <RowGroup title="Notifications">
        <AlertRows />
        {serverMails && (
          <SwitchRow
            icon="email-outline"
            title="Mails"
            detail="About requests that you miss while the app is closed."
            value={mailsOn}
            onChange={setMailsOn}
          />
        )}
      </RowGroup>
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
