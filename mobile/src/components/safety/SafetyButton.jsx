import { MenuButton } from '..';

const REPORT_LABELS = { message: 'Report this message', event: 'Report this event' };

/** Block and Report as actions. `target` is what to report, if not the rider, who may then be unknown. */
export const safetyActions = ({ rider, target, safety }) => [
  {
    label: REPORT_LABELS[target?.targetType] ?? `Report ${rider.displayName}`,
    detail: 'Tell our moderators what is wrong',
    icon: 'flag-outline',
    danger: true,
    onPress: () => safety.report(rider, target),
  },
  rider && {
    label: `Block ${rider.displayName}`,
    detail: 'Disappear for each other, everywhere',
    icon: 'cancel',
    danger: true,
    onPress: () => safety.block(rider),
  },
];

/** The one control that holds Block and Report. `safety` comes from useSafety. */
export function SafetyButton({ rider, target, safety, ...button }) {
  // A list may reuse this row for someone else, who must not inherit an open menu.
  return (
    <MenuButton
      key={target?.targetId ?? rider.id}
      icon="shield-alert-outline"
      label={rider ? `Block or report ${rider.displayName}` : 'Report'}
      title={rider?.displayName ?? 'Report'}
      actions={safetyActions({ rider, target, safety })}
      {...button}
    />
  );
}
