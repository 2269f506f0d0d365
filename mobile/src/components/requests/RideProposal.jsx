import { Field } from '..';
import { RideChoices, sameDay, SlotChoices } from './RideChoices';

/** The ride that a request proposes. A whole day can be narrowed to half of it. */
export function RideProposal({
  rider,
  offer: { rides, allShared },
  resort,
  today,
  value,
  onChange,
}) {
  const wholeDay = rides.find((ride) => sameDay(ride, value))?.slot === 'all';
  return (
    <>
      <Field
        label={resort ? `Propose a ride at ${resort.name}` : 'Propose a ride'}
        hint={allShared ? 'You are both free then.' : `${rider.displayName} is free then.`}
      >
        <RideChoices
          optional
          label="Ride"
          rides={rides}
          resorts={rider.resorts}
          today={today}
          value={value}
          onChange={onChange}
        />
      </Field>
      {wholeDay && (
        <Field label="How much of the day?">
          <SlotChoices
            label="Half-day"
            value={value.slot}
            onChange={(slot) => onChange({ ...value, slot })}
          />
        </Field>
      )}
    </>
  );
}
