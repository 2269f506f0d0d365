import { COUNTRY_NAMES, LANGUAGE_NAMES } from '@ski-buddy/rules';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, ProBadge, Row, Words } from '..';
import { ABILITY_LABELS, SPORT_ICONS, SPORT_LABELS } from '../../config/labels';
import { space } from '../../theme';
import { counted, dotted } from '../../utils/words';
import { PhotoCarousel } from './PhotoCarousel';

/** A rider's photos, and what they ride and speak. */
export function RiderHero({ rider }) {
  const { sport, ability, experience, languages } = rider;
  const spoken = languages.map((code) => LANGUAGE_NAMES[code]).join(', ');
  return (
    <Card variant="bare">
      <PhotoCarousel key={rider.id} photos={rider.photos} name={rider.displayName} />
      <Column gap="sm" style={styles.facts}>
        <Row wrap>
          <Badge label={SPORT_LABELS[sport]} icon={SPORT_ICONS[sport]} />
          <Badge label={ABILITY_LABELS[ability]} icon="speedometer" />
          {experience > 0 && <Badge label={`${counted(experience, 'year')} on snow`} />}
          {rider.pro && <ProBadge />}
        </Row>
        <Words variant="small" color="inkSoft">
          {dotted(COUNTRY_NAMES[rider.nationality], spoken && `Speaks ${spoken}`)}
        </Words>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { padding: space.lg },
});
