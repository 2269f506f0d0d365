import { StyleSheet, View } from 'react-native';

import { corners, space, useTheme } from '../theme';
import { CountDot } from './CountDot';
import { Tappable } from './Tappable';
import { Words } from './Words';

const LOOKS = {
  panel: { track: 'well', ink: 'inkSoft', thumb: 'panel', edge: 'outline', chosenInk: 'brandInk' },
  band: { track: 'bandChip', ink: 'onBand', thumb: 'onBand', edge: 'onBand', chosenInk: 'band' },
};

/** Tabs inside a screen. An option is `{ value, label, count? }`. */
export function Segments({ label, options, value, onChange, variant = 'panel' }) {
  const { colors } = useTheme();
  const { track, ink, thumb, edge, chosenInk } = LOOKS[variant];
  const raised = { backgroundColor: colors[thumb], borderColor: colors[edge] };
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[track] }]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && raised]}
          >
            <Words variant="label" color={selected ? chosenInk : ink} centred>
              {option.label}
            </Words>
            <CountDot count={option.count} />
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: space.xs, borderRadius: corners.lg },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderRadius: corners.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
