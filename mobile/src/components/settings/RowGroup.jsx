import { Card, Column, Words } from '..';

export function RowGroup({ title, children }) {
  return (
    <Column gap="sm">
      <Words variant="overline" level={2} color="actionInk">
        {title}
      </Words>
      <Card variant="rows">{children}</Card>
    </Column>
  );
}
