export { announce } from './announce';
export { Avatar } from './Avatar';
export { Badge, ProBadge } from './Badge';
export { Button } from './Button';
export { Callout } from './Callout';
export { Card } from './Card';
export { Chip } from './Chip';
export { ChipGroup } from './ChipGroup';
export { ChoiceMark } from './ChoiceMark';
export { ChoiceRows } from './ChoiceRows';
export { Column } from './Column';
export { CountDot } from './CountDot';
export { Field, Problem } from './forms/Field';
export {
  BoundField,
  ChipsField,
  DayField,
  PickerField,
  RowsField,
  SwitchField,
  TimeField,
} from './forms/fields';
export { ResortField } from './forms/ResortField';
export { TextBox } from './forms/TextBox';
export { TextField } from './forms/TextField';
export { useLeaveGuard } from './forms/useLeaveGuard';
export { useSchemaForm } from './forms/useSchemaForm';
export { HalfDayTile } from './HalfDayTile';
export { Icon } from './Icon';
export { IconTile } from './IconTile';
export { goBack } from './layout/PushedPage';
export { PushedScreen } from './layout/PushedScreen';
export { TabScreen } from './layout/TabScreen';
export { ListRow } from './ListRow';
export { ActionMenu, MenuButton } from './overlays/ActionMenu';
export { confirm } from './overlays/confirm';
export { SearchSheet } from './overlays/PickerSheet';
export { Sheet } from './overlays/Sheet';
export { PagedList } from './PagedList';
export { ResortSheet, whereIs } from './ResortSheet';
export { RiderIdentity } from './RiderIdentity';
export { RoundButton } from './RoundButton';
export { Row } from './Row';
export { Section } from './Section';
export { Segments } from './Segments';
export { Spinner } from './Spinner';
export { EmptyState, ErrorState, QueryState } from './States';
export { SwitchRow } from './SwitchRow';
export { Tappable } from './Tappable';
export { Title, Words } from './Words';
