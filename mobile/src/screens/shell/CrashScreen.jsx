import { EmptyState } from '../../components/States';
import { CentredPage } from '../../components/layout/CentredPage';

export default function CrashScreen({ retry }) {
  return (
    <CentredPage>
      <EmptyState
        role="alert"
        icon="alert-circle-outline"
        tone="alarm"
        title="Ski Buddy took a fall"
        message="Your days, requests and messages are safe."
        action={{ label: 'Try again', onPress: retry }}
      />
    </CentredPage>
  );
}
