import { useOnline } from '../../context/online';
import { createStyles } from '../../theme';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Words } from '../Words';

export function OfflineBanner() {
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <Row role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} color="cautionInk" />
      <Words variant="label" color="cautionInk" maxScale={1.4}>
        Offline. Showing what is saved.
      </Words>
    </Row>
  );
}

const useStyles = createStyles(({ colors, space }) => ({
  banner: { justifyContent: 'center', padding: space.sm, backgroundColor: colors.cautionWash },
}));
