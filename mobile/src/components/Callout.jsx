import { StyleSheet, View } from 'react-native';

import { corners, space, tones, useTheme } from '../theme';
import { Button } from './Button';
import { Column } from './Column';
import { Icon } from './Icon';
import { Words } from './Words';

/** A tinted note inside a screen. `action` holds a button's props. */
export function Callout({
  tone = 'neutral',
  icon = 'information-outline',
  title,
  action,
  children,
  ...props
}) {
  const { colors } = useTheme();
  const { ground, ink } = tones[tone];
  return (
    <View style={[styles.callout, { backgroundColor: colors[ground] }]} {...props}>
      <Icon name={icon} color={ink} />
      <Column grow gap="xs">
        {title ? (
          <Words variant="label" color={ink}>
            {title}
          </Words>
        ) : null}
        {children ? <Words variant="small">{children}</Words> : null}
        {action && <Button compact variant="outline" style={styles.action} {...action} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: space.md, padding: space.lg, borderRadius: corners.lg },
  action: { alignSelf: 'flex-start', marginTop: space.xs },
});
