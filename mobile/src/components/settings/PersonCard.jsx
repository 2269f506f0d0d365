import { Button, Card, Column, Row, Words } from '..';
import { space } from '../../theme';

const NAME_ROOM = { flexBasis: 4 * space.xxxl, flexGrow: 1, flexShrink: 1 };

/** A rider who may be out of view, so only a name, with one thing to do about them. */
export function PersonCard({ name, detail, action }) {
  return (
    <Card variant="snug">
      <Row wrap>
        <Column style={NAME_ROOM}>
          <Words variant="subheading">{name}</Words>
          <Words variant="small" color="inkSoft">
            {detail}
          </Words>
        </Column>
        <Button compact variant="outline" aria-label={`${action.label} ${name}`} {...action} />
      </Row>
    </Card>
  );
}
