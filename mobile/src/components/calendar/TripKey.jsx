import { Icon, Row, Words } from '..';
import { dayRange } from '../../utils/dates';
import { CardInset } from './WeekGrid';

/** Spells out the trips in the grid, whose tiles have room for a few letters only. */
export function TripKey({ days }) {
  const runs = [];
  days.forEach(({ date, tripTo }, index) => {
    if (tripTo && tripTo === days[index - 1]?.tripTo) runs.at(-1).last = date;
    else if (tripTo) runs.push({ tripTo, first: date, last: date });
  });
  if (runs.length === 0) return null;

  return (
    <CardInset>
      {runs.map(({ tripTo, first, last }) => (
        <Row key={first}>
          <Icon name="bag-suitcase" size={16} />
          <Words variant="small" color="inkSoft">
            {dayRange(first, last)}: riders at {tripTo} see you as free.
          </Words>
        </Row>
      ))}
    </CardInset>
  );
}
