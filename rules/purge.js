// How a blocked rider leaves an answer that the app has cached. A test holds every answer to this.

/** Whether a record is this rider, or is theirs: a request, chat, message, event or notice. */
const belongsTo = (riderId, record) =>
  [record.id, record.rider?.id, record.sender?.id, record.riderId, record.hostId].includes(riderId);

/** A copy in which the rider's records leave every list and are null anywhere else. */
export function withoutRider(riderId, value) {
  if (value === null || typeof value !== 'object') return value;
  if (Array.isArray(value)) {
    return value
      .filter((item) => !(item && belongsTo(riderId, item)))
      .map((item) => withoutRider(riderId, item));
  }
  if (belongsTo(riderId, value)) return null;
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, withoutRider(riderId, field)]),
  );
}
