import { Callout } from '..';

export function NoMoneyNote() {
  return (
    <Callout icon="credit-card-off-outline" title="No money is taken">
      This version has no store behind it. You are not charged, and Pro does not renew by itself.
    </Callout>
  );
}
