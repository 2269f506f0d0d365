import { Callout, Card, ListRow } from '..';

/** For a rider whose saved filters went beyond the free ones when Pro lapsed. */
export function RestingFiltersNote({ onForget }) {
  return (
    <Callout
      tone="pro"
      icon="lock"
      title="Your Pro filters are off"
      action={{ label: 'Forget them', onPress: onForget }}
    >
      They come back if you renew.
    </Callout>
  );
}

/** For a rider with no days marked, whom nobody can find. */
export function UnseenNote({ onAddDays }) {
  return (
    <Card variant="rows">
      <ListRow
        icon="calendar-plus"
        tone="warm"
        title="When can you ride?"
        detail="Mark your days, so that these riders find you too."
        onPress={onAddDays}
      />
    </Card>
  );
}
