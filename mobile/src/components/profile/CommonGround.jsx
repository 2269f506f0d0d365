import { Badge, Card, Column, Row, Section, Words } from '..';
import { INTEREST_LABELS } from '../../config/labels';
import { shortDay } from '../../utils/dates';

function Group({ title, icon, labels, tone }) {
  return (
    <Column gap="sm" role="group" aria-label={title}>
      <Words variant="overline" color="inkSoft">
        {title}
      </Words>
      <Row wrap>
        {labels.map((label) => (
          <Badge key={label} label={label} icon={icon} tone={tone} />
        ))}
      </Row>
    </Column>
  );
}

const filled = (groups) => groups.filter(({ labels }) => labels.length > 0);

const namesOf = (ids, named) => named.filter(({ id }) => ids.includes(id)).map(({ name }) => name);

/** What we have in common, and then the rider's other passes and interests. */
export function CommonGround({ rider, passes }) {
  const { resortIds, passIds, dates, interests } = rider.commonGround;
  const others = (theirs, common) => theirs.filter((value) => !common.includes(value));
  const passGroup = (ids) => ({
    title: 'Passes',
    icon: 'ticket-outline',
    labels: namesOf(ids, passes),
  });
  const interestGroup = (values) => ({
    title: 'Interests',
    labels: values.map((interest) => INTEREST_LABELS[interest]),
  });

  const common = filled([
    { title: 'Resorts', icon: 'image-filter-hdr', labels: namesOf(resortIds, rider.resorts) },
    passGroup(passIds),
    { title: 'Free days', labels: dates.map(shortDay) },
    interestGroup(interests),
  ]);
  const theirOwn = filled([
    passGroup(others(rider.passIds, passIds)),
    interestGroup(others(rider.interests, interests)),
  ]);

  return (
    <>
      <Section title="Common ground">
        <Card role="group" aria-label="Common ground">
          {common.map((group) => (
            <Group key={group.title} tone="warm" {...group} />
          ))}
          {common.length === 0 && (
            <Words color="inkSoft">No resorts, passes, days or interests in common yet.</Words>
          )}
        </Card>
      </Section>
      {theirOwn.length > 0 && (
        <Section title={`More about ${rider.displayName}`}>
          <Card>
            {theirOwn.map((group) => (
              <Group key={group.title} {...group} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
