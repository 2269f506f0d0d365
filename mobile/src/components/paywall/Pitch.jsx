import { Card, Column, IconTile, Title, Words } from '..';
import { createStyles } from '../../theme';
import { featureFor } from './features';

const GENERAL = {
  icon: 'star-four-points-outline',
  title: 'More days with company',
  detail: 'Finding riders, requests, chat, joining events and safety are always free.',
};

/** Opens the Paywall with the feature that the rider came for. */
export function Pitch({ reason }) {
  const styles = useStyles();
  const { icon, title, detail } = featureFor(reason) ?? GENERAL;
  return (
    <Card style={styles.pitch}>
      <IconTile icon={icon} tone="pro" />
      <Column gap="xs">
        <Title level={2} color="onBand">
          {title}
        </Title>
        <Words color="onBandSoft">{detail}</Words>
      </Column>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pitch: { borderColor: colors.band, backgroundColor: colors.band },
}));
