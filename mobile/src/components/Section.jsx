import { Column } from './Column';
import { Row } from './Row';
import { Words } from './Words';

export function Section({ title, hint, action, children }) {
  return (
    <Column gap="md">
      <Column gap="xs">
        <Row spread wrap>
          <Words variant="heading" level={2}>
            {title}
          </Words>
          {action}
        </Row>
        {hint ? (
          <Words variant="small" color="inkSoft">
            {hint}
          </Words>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}
