import { Button, Callout, Row, Words } from '..';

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
export function UnseenNote({ onMark }) {
  return (
    <Row spread wrap>
      <Words variant="small" color="inkSoft">
        You have no days yet.
      </Words>
      <Button compact label="I'm free then too" onPress={onMark} />
    </Row>
  );
}
