import { View } from 'react-native';

import { createStyles, space, useNarrow } from '../../theme';
import { CountDot } from '../CountDot';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Words } from '../Words';
import { useHiddenWhenCovered } from './useHiddenWhenCovered';

function Tab({ title, icons: [idleIcon, currentIcon], count, current, onPress }) {
  const styles = useStyles();
  return (
    <Tappable
      role="tab"
      aria-selected={current}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, current && styles.currentPill]}>
        <Icon
          name={current ? currentIcon : idleIcon}
          size={22}
          color={current ? 'onAction' : 'onBandSoft'}
        />
      </View>
      {/* As in iOS's own tab bar, a label keeps its size, and a long press there enlarges it. */}
      <Words variant="caption" color={current ? 'onBandWarm' : 'onBandSoft'} maxScale={1}>
        {title}
      </Words>
      <CountDot count={count} maxScale={1} style={[styles.count, current && styles.countOnPill]} />
    </Tappable>
  );
}

/** The floating capsule, for the bottom-tabs navigator. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const inset = useNarrow() ? space.sm : space.xl;
  const hidden = useHiddenWhenCovered();

  function handlePress(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="navigation"
      style={[
        styles.dock,
        hidden,
        { left: inset, right: inset, bottom: Math.max(insets.bottom, space.md) },
      ]}
    >
      <View role="tablist" aria-label="Main" style={styles.capsule}>
        {state.routes.map((route, index) => {
          const { title, icons, tabBarBadge } = descriptors[route.key].options;
          return (
            <Tab
              key={route.key}
              title={title}
              icons={icons}
              count={tabBarBadge}
              current={index === state.index}
              onPress={() => handlePress(route)}
            />
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, corners, dark, shadows, sizes }) => ({
  dock: { position: 'absolute' },
  capsule: {
    flexDirection: 'row',
    height: sizes.tabBar,
    paddingHorizontal: space.sm,
    borderRadius: corners.pill,
    borderWidth: 1,
    borderColor: dark ? colors.bandOutline : colors.band,
    backgroundColor: colors.band,
    ...shadows.floating,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: corners.xl,
  },
  pill: {
    width: 48,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
  },
  currentPill: { backgroundColor: colors.action },
  count: { position: 'absolute', top: 7, left: '50%', marginLeft: 6 },
  countOnPill: { borderColor: colors.band, backgroundColor: colors.onBand },
}));
