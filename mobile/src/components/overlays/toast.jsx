import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useReducedMotion } from '../../services/motion';
import { hideToast, resumeToast } from '../../services/toasts';
import { createStyles, space } from '../../theme';
import { announce } from '../announce';
import { Column } from '../Column';
import { IconTile } from '../IconTile';
import { Tappable } from '../Tappable';
import { Words } from '../Words';
import { createPile } from './pile';

const ICONS = { good: 'check-circle-outline', alarm: 'alert-circle-outline' };
const NO_MOTION = { type: 'timing', duration: 0 };

const useIsCovered = createPile();

function ToastCard({ title, message, tone = 'neutral', icon, onPress }) {
  const styles = useStyles();

  useEffect(() => {
    announce(title ? `${title}. ${message}` : message);
  }, [title, message]);

  function handlePress() {
    hideToast();
    onPress?.();
  }

  return (
    <View role="alert" style={styles.card}>
      <Tappable onPress={handlePress} style={styles.body}>
        <IconTile icon={icon ?? ICONS[tone] ?? 'information-outline'} tone={tone} size={40} />
        <Column grow>
          {title ? <Words variant="label">{title}</Words> : null}
          <Words variant={title ? 'small' : 'label'} numberOfLines={title ? 3 : undefined}>
            {message}
          </Words>
        </Column>
      </Tappable>
    </View>
  );
}

// A hidden toast is only moved off the screen, where it could still take focus.
const CONFIG = {
  card: ({ isVisible, props }) => isVisible && <ToastCard {...props} />,
};

/** A modal hides whatever is outside it, so each overlay has a host and the last one shows. */
export function ToastHost() {
  return useIsCovered() ? null : <TopHost />;
}

function TopHost() {
  useEffect(() => resumeToast(), []);
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="card"
      config={CONFIG}

      topOffset={insets.top + space.sm}

      animationConfig={useReducedMotion() ? NO_MOTION : undefined}
    />
  );
}

const useStyles = createStyles(({ colors, corners, shadows }) => ({
  card: {
    width: '92%',
    padding: space.md,
    borderRadius: corners.xl,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
    ...shadows.floating,
  },
  body: { flexDirection: 'row', alignItems: 'center', gap: space.md },
}));
