import { ScrollView, View } from 'react-native';

import { createStyles, useLargeText } from '../../theme';
import { Column } from '../Column';
import { IconTile } from '../IconTile';
import { Words } from '../Words';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';

/** Shown while mounted. The children are its stacked buttons. */
export function Dialog({ title, message, icon, tone, onClose, children }) {
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <Overlay label={title} onClose={onClose}>
      <Scrim onPress={onClose} />
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          {icon && !largeText && <IconTile icon={icon} tone={tone} />}
          <Column gap="sm">
            <Words variant="heading" level={2}>
              {title}
            </Words>
            {message ? <Words color="inkSoft">{message}</Words> : null}
          </Column>
          <Column gap="sm">{children}</Column>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, corners, shadows, sizes, space }) => ({
  dialog: {
    width: '88%',
    maxWidth: sizes.dialog,
    maxHeight: '84%',
    margin: 'auto',
    overflow: 'hidden',
    borderRadius: corners.dialog,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
    ...shadows.floating,
  },
  content: { gap: space.xl, padding: space.xxl },
}));
