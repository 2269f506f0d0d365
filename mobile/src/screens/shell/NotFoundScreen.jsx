import { router } from 'expo-router';

import { EmptyState, PushedScreen } from '../../components';

export default function NotFoundScreen() {
  return (
    <PushedScreen title="Off piste">
      <EmptyState
        icon="sign-direction"
        title="There is no such page"
        message="The link may be old or mistyped."
        action={{ label: 'Go to Ski Buddy', onPress: () => router.replace('/') }}
      />
    </PushedScreen>
  );
}
