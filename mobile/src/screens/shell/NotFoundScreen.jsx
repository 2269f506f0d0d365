import { router } from 'expo-router';

import { EmptyState } from '../../components/States';
import { PushedPage } from '../../components/layout/PushedPage';

export default function NotFoundScreen() {
  return (
    <PushedPage title="Off piste">
      <EmptyState
        icon="sign-direction"
        title="There is no such page"
        message="The link may be old or mistyped."
        action={{ label: 'Go to Ski Buddy', onPress: () => router.replace('/') }}
      />
    </PushedPage>
  );
}
