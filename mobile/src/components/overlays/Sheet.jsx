import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardState } from '../../services/keyboard';
import { useReducedMotion } from '../../services/motion';
import { useIsFocused } from '../../services/navigation';
import { createStyles, space, useGutter } from '../../theme';
import { SlidingPanel } from '../gestures';
import { RoundButton } from '../RoundButton';
import { Row } from '../Row';
import { Words } from '../Words';
import { ConfirmHost } from './confirm';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';

const GAP_ABOVE = 56;

// The library's own handle and background announce themselves as sliders.
function Grabber() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grabber} />
    </View>
  );
}

function Ground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.ground]} />;
}

function OpenSheet({ title, onClose, footer, fill, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sides = { paddingHorizontal: useGutter() };
  const tallest = useWindowDimensions().height - insets.top - GAP_ABOVE;
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const reducedMotion = useReducedMotion();
  const frame = {
    [fill ? 'height' : 'maxHeight']: tallest,
    paddingBottom: Math.max(keyboardHeight, insets.bottom) + space.lg,
  };

  // A sheet steps aside while another screen, such as the Paywall, is over its own.
  if (!useIsFocused()) return null;

  return (
    <Overlay label={title} onClose={onClose}>
      <Scrim onPress={onClose} />
      <SlidingPanel
        style={styles.column}
        animateOnMount={!reducedMotion}
        handleComponent={Grabber}
        backgroundComponent={Ground}
        onClose={onClose}
      >
        <View style={frame}>
          <Row spread style={[styles.header, sides]}>
            <Words variant="heading" level={2}>
              {title}
            </Words>
            <RoundButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {fill ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, sides]}
            >
              {children}
            </ScrollView>
          )}
          {footer && <View style={[styles.footer, sides]}>{footer}</View>}
        </View>
      </SlidingPanel>
      <ConfirmHost />
    </Overlay>
  );
}

/** As tall as its content, which scrolls. With `fill` it is full height and the content is yours. */
export function Sheet({ open, ...props }) {
  return open ? <OpenSheet {...props} /> : null;
}

const useStyles = createStyles(({ colors, corners, sizes }) => ({
  column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  ground: {
    borderTopLeftRadius: corners.dialog,
    borderTopRightRadius: corners.dialog,
    backgroundColor: colors.panel,
  },
  handle: { alignItems: 'center', paddingTop: space.md, paddingBottom: space.sm },
  grabber: { width: 44, height: 4, borderRadius: corners.pill, backgroundColor: colors.outline },
  header: { paddingBottom: space.sm },
  content: { gap: space.xl, paddingVertical: space.sm },
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
