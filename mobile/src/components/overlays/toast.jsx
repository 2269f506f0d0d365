import { SECOND } from '@ski-buddy/rules';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { createStyles, sizes, space } from '../../theme';
import { announce } from '../announce';
import { Button } from '../Button';
import { Column } from '../Column';
import { IconTile } from '../IconTile';
import { Tappable } from '../Tappable';
import { Words } from '../Words';

const ICONS = { good: 'check-circle-outline', alarm: 'alert-circle-outline' };
const NO_MOTION = { type: 'timing', duration: 0 };

/** One with an `action`, such as Undo, shows at the bottom, in reach of a thumb. */
export function showToast({ message, title, tone = 'neutral', duration, ...rest }) {
  Toast.show({
    type: 'card',
    position: rest.action ? 'bottom' : 'top',
    visibilityTime: duration ?? (rest.action ? 6 : 4) * SECOND,
    props: { message, title, tone, ...rest },
  });
}

export const hideToast = () => Toast.hide();

function ToastCard({ title, message, tone, icon, action, onPress }) {
  const styles = useStyles();

  useEffect(() => {
    announce(title ? `${title}. ${message}` : message);
  }, [title, message]);

  function hideThen(handler) {
    hideToast();
    handler?.();
  }

  return (
    <View role="alert" style={styles.card}>
      <Tappable onPress={() => hideThen(onPress)} style={styles.body}>
        <IconTile icon={icon ?? ICONS[tone] ?? 'information-outline'} tone={tone} size={40} />
        <Column grow>
          {title ? <Words variant="label">{title}</Words> : null}
          <Words variant={title ? 'small' : 'label'} numberOfLines={title ? 3 : undefined}>
            {message}
          </Words>
        </Column>
      </Tappable>
      {action && (
        <Button
          compact
          variant="outline"
          label={action.label}
          onPress={() => hideThen(action.onPress)}
        />
      )}
    </View>
  );
}

// A hidden toast is only moved off the screen, where it could still take focus.
const CONFIG = {
  card: ({ isVisible, props }) => isVisible && <ToastCard {...props} />,
  error: ({ isVisible, text1 }) => isVisible && <ToastCard tone="alarm" message={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="card"
      config={CONFIG}
      visibilityTime={6 * SECOND}
      topOffset={insets.top + space.sm}
      bottomOffset={insets.bottom + sizes.tabBar + space.xxl}
      animationConfig={useReducedMotion() ? NO_MOTION : undefined}
    />
  );
}

const useStyles = createStyles(({ colors, corners, shadows }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    width: '92%',
    padding: space.md,
    borderRadius: corners.xl,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
    ...shadows.floating,
  },
  body: { flexGrow: 1, flexBasis: 180, flexDirection: 'row', alignItems: 'center', gap: space.md },
}));
