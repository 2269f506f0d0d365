import { Icon } from './Icon';

const RADIO = { on: 'check-circle', off: 'circle-outline' };
const TICK_BOX = { on: 'checkbox-marked', off: 'checkbox-blank-outline' };

/** A radio button, or with `multiple` a tick box. The row around it is the control. */
export function ChoiceMark({ selected, multiple }) {
  const { on, off } = multiple ? TICK_BOX : RADIO;
  return <Icon name={selected ? on : off} size={24} color={selected ? 'actionEdge' : 'outline'} />;
}
