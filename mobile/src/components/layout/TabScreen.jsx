import { router } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccount } from '../../context/account';
import { createStyles, sizes, space } from '../../theme';
import { Avatar } from '../Avatar';
import { Tappable } from '../Tappable';
import { Band } from './Band';
import { ScreenBody } from './ScreenBody';
import { ScreenFrame } from './ScreenFrame';

function SettingsButton() {
  const styles = useStyles();
  const { me } = useAccount();
  return (
    <Tappable aria-label="Settings" onPress={() => router.push('/settings')} style={styles.ring}>
      <Avatar photo={me?.photos[0]} size={42} />
    </Tappable>
  );
}

/** A tab: the band, with `band` inside it, over a body that ends clear of the tab bar. */
export function TabScreen({ overline, title, actions, band, overlap, ...body }) {
  const { bottom } = useSafeAreaInsets();
  const buttons = (
    <>
      {actions}
      <SettingsButton />
    </>
  );
  return (
    <ScreenFrame title={title} topColor="band">
      <ScreenBody
        top={
          <Band overline={overline} title={title} actions={buttons} overlap={overlap}>
            {band}
          </Band>
        }
        bottomSpace={bottom + sizes.tabBar + space.xxxl}
        {...body}
      />
    </ScreenFrame>
  );
}

const useStyles = createStyles(({ colors, corners }) => ({
  ring: { borderRadius: corners.pill, borderWidth: 2, borderColor: colors.bandOutline },
}));
