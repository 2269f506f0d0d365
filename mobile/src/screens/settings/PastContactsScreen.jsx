import { DAY, LIFETIMES } from '@ski-buddy/rules';

import { EmptyState, PushedScreen, Words } from '../../components';
import { PersonCard } from '../../components/settings/PersonCard';
import { usePastContacts, useSafety } from '../../hooks/useSafety';
import { dayOfInstant } from '../../utils/dates';

export default function PastContactsScreen() {
  const safety = useSafety();

  return (
    <PushedScreen
      title="Report a past contact"
      backTo="/settings"
      list={{
        query: usePastContacts(),
        renderItem: (contact) => (
          <PersonCard
            name={contact.displayName}
            detail={`Last contact on ${dayOfInstant(contact.at)}`}
            action={{ label: 'Report', onPress: () => safety.report(contact) }}
          />
        ),
        empty: <EmptyState icon="flag-outline" title="Nobody has contacted you lately" />,
      }}
    >
      <Words color="inkSoft">
        Anyone who asked you or wrote to you in the last {LIFETIMES.evidence / DAY} days is here,
        even if they withdrew, blocked you or left. Their note and your chat go with the report.
      </Words>
    </PushedScreen>
  );
}
