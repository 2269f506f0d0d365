import { Tabs } from 'expo-router';

import { TabBar } from '../../components/layout/TabBar';
import { useBadges } from '../../hooks/useMe';

// Each has an outlined icon, and a solid one for when it is the current tab.
const TABS = [
  { name: 'index', title: 'Find', icons: ['account-search-outline', 'account-search'] },
  { name: 'calendar', title: 'Calendar', icons: ['calendar-month-outline', 'calendar-month'] },
  { name: 'requests', title: 'Requests', icons: ['inbox-outline', 'inbox'] },
  { name: 'chats', title: 'Chats', icons: ['chat-outline', 'chat'] },
  { name: 'nearby', title: 'Nearby', icons: ['map-marker-radius-outline', 'map-marker-radius'] },
];

export default function TabsLayout() {
  const badges = useBadges();
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, ...options }) => (
        <Tabs.Screen key={name} name={name} options={{ ...options, tabBarBadge: badges[name] }} />
      ))}
    </Tabs>
  );
}
