import { StyleSheet, View } from 'react-native';

import { sizes, space, useLargeText } from '../theme';
import { ChoiceMark } from './ChoiceMark';
import { Column } from './Column';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';
import { Words } from './Words';

/** A row of a menu or a list. `start` and `end` replace the icon tile and the chevron. */
export function ListRow({ title, detail, icon, tone, start, end, children, ...props }) {
  const Box = props.onPress ? Tappable : View;
  // Large text needs the tile's room.
  const tile = !useLargeText() && icon && <IconTile icon={icon} tone={tone} size={40} />;
  const chevron = props.onPress && <Icon name="chevron-right" size={22} color="inkSoft" />;
  return (
    <Box style={styles.row} {...props}>
      {start ?? tile}
      <Column grow>
        <Words variant="strong" color={tone === 'alarm' ? 'alarmInk' : 'ink'}>
          {title}
        </Words>
        {detail ? (
          <Words variant="small" color="inkSoft">
            {detail}
          </Words>
        ) : null}
        {children}
      </Column>
      {end === undefined ? chevron : end}
    </Box>
  );
}

/** A row that is one of several choices, with a radio button or a tick box. */
export function ChoiceRow({ selected, multiple, ...props }) {
  return (
    <ListRow
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      end={<ChoiceMark selected={selected} multiple={multiple} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.control,
    paddingVertical: space.sm,
  },
});
