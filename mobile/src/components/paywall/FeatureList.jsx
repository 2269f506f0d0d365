import { Card, ListRow, Section } from '..';

export function FeatureList({ title, features }) {
  return (
    <Section title={title}>
      <Card variant="rows" role="list">
        {features.map(({ id, ...feature }) => (
          <ListRow key={id} role="listitem" tone="pro" {...feature} />
        ))}
      </Card>
    </Section>
  );
}
