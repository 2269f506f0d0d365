import { StyleSheet, View } from 'react-native';

import { ABILITY_LABELS, SPORT_LABELS } from '../config/labels';
import { useLargeText } from '../theme';
import { dotted } from '../utils/words';
import { Avatar } from './Avatar';
import { ProBadge } from './Badge';
import { Column } from './Column';
import { Row } from './Row';
import { Tappable } from './Tappable';
import { Words } from './Words';

/** Who a rider is, from their card. `end` sits outside the pressable part, so it can be a button. */
export function RiderIdentity({ rider, size = 56, end, onPress, children }) {
  const largeText = useLargeText();
  const Box = onPress ? Tappable : View;
  return (
    <Row>
      <Box onPress={onPress} style={[styles.identity, largeText && styles.stacked]}>
        <Avatar photo={rider.photos[0]} size={size} />
        <Column grow={!largeText} style={styles.lines}>
          <Row wrap style={styles.name}>
            <Words variant="subheading">
              {rider.displayName}, {rider.age}
            </Words>
            {rider.pro && <ProBadge />}
          </Row>
          <Words variant="small" color="inkSoft">
            {dotted(SPORT_LABELS[rider.sport], ABILITY_LABELS[rider.ability])}
          </Words>
          {children}
        </Column>
      </Box>
      {end ? <View style={largeText && styles.corner}>{end}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  corner: { position: 'absolute', top: 0, right: 0 },
  lines: { gap: 2 },
  name: { rowGap: 2 },
});
