import { StyleSheet } from 'react-native';

import { space } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Column } from './Column';
import { IconTile } from './IconTile';
import { Spinner } from './Spinner';
import { Words } from './Words';

/** `action` holds a button's props. */
export function EmptyState({ icon, tone = 'warm', title, message, action, children, ...props }) {
  return (
    <Card style={styles.card} {...props}>
      <Column gap="sm" style={styles.centred}>
        <IconTile icon={icon} tone={tone} />
        <Words variant="subheading" centred>
          {title}
        </Words>
        {message ? (
          <Words color="inkSoft" centred>
            {message}
          </Words>
        ) : null}
      </Column>
      {action && <Button {...action} />}
      {children}
    </Card>
  );
}

function LoadingState() {
  return (
    <Card role="status" aria-busy style={[styles.card, styles.centred]}>
      <Spinner />
      <Words color="inkSoft">Loading…</Words>
    </Card>
  );
}

export function ErrorState({ error, onRetry }) {
  if (error.code === 'not_found') {
    return <EmptyState role="alert" icon="eye-off-outline" tone="neutral" title={error.message} />;
  }
  return (
    <EmptyState
      role="alert"
      icon={error.code === 'unreachable' ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone="caution"
      title="That did not load"
      message={error.message}
      action={{ label: 'Try again', variant: 'outline', onPress: onRetry }}
    />
  );
}

/** Shows `children(data)` whenever a query has data, cached data included, and otherwise why not. */
export function QueryState({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? (
    <ErrorState error={query.error} onRetry={() => query.refetch()} />
  ) : (
    <LoadingState />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xxxl },
  centred: { alignItems: 'center' },
});
