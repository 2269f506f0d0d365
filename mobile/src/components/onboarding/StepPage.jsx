import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card, Column, IconTile, RoundButton, Row, Title, Words } from '..';
import { createStyles, sizes, space, useGutter } from '../../theme';
import { ScreenBody } from '../layout/ScreenBody';
import { ScreenFrame } from '../layout/ScreenFrame';

function Dots({ step, count }) {
  const styles = useStyles();
  return (
    <Row accessible role="img" aria-label={`Step ${step + 1} of ${count}`}>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < step && styles.done, index === step && styles.current]}
        />
      ))}
    </Row>
  );
}

/** One step of onboarding: where the rider is, a card, and the buttons under it. */
export function StepPage({
  step,
  count,
  icon,
  tone = 'warm',
  title,
  lead,
  buttons,
  onBack,
  children,
}) {
  const { bottom } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <ScreenFrame title={title}>
      <Row spread style={[styles.top, { paddingHorizontal: useGutter() }]}>
        <View style={styles.side}>
          {onBack && <RoundButton icon="arrow-left" label="Back" onPress={onBack} />}
        </View>
        <Dots step={step} count={count} />
        <View style={styles.side} />
      </Row>
      <ScreenBody bottomSpace={bottom}>
        <Card style={styles.card}>
          {icon && <IconTile icon={icon} tone={tone} size={84} />}
          <Column gap="sm">
            <Title>{title}</Title>
            <Words color="inkSoft">{lead}</Words>
          </Column>
          {children}
        </Card>
        <Column gap="sm" style={styles.buttons}>
          {buttons}
        </Column>
      </ScreenBody>
    </ScreenFrame>
  );
}

const useStyles = createStyles(({ colors, corners }) => ({
  top: { paddingTop: sizes.banner + space.xs, paddingBottom: space.md },
  side: { width: sizes.target, height: 46 },
  buttons: { marginTop: 'auto' },
  card: { gap: space.xl },
  dot: {
    width: 8,
    height: 8,
    borderRadius: corners.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  done: { borderColor: colors.actionEdge, backgroundColor: colors.actionEdge },
  current: { width: 28, borderColor: colors.actionEdge, backgroundColor: colors.action },
}));
