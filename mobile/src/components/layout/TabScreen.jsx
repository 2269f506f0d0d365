import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccount } from '../../context/account';
import { useUnread } from '../../context/unread';
import { createStyles, sizes, space, useGutter, useLargeText } from '../../theme';
import { Avatar } from '../Avatar';
import { RoundButton } from '../RoundButton';
import { Tappable } from '../Tappable';
import { Band } from './Band';
import { ScreenBody } from './ScreenBody';
import { ScreenFrame } from './ScreenFrame';

function NewsButton() {
  const { news } = useUnread();
  return (
    <RoundButton
      variant="band"
      icon="bell-outline"
      label={news ? `News, ${news} unread` : 'News'}
      count={news}
      onPress={() => router.push('/news')}
    />
  );
}

function SettingsButton() {
  const styles = useStyles();
  const { me } = useAccount();
  return (
    <Tappable aria-label="Settings" onPress={() => router.push('/settings')} style={styles.ring}>
      <Avatar photo={me?.photos[0]} size={42} />
    </Tappable>
  );
}

/**
 * A tab: the band, with `band` inside it, over a body that ends clear of the tab bar. `notes` float
 * above the tab bar, where they are seen at once and move nothing from under a thumb. A `slim` band stays while the body
 * scrolls, unless large text makes it too tall for that.
 */
export function TabScreen({ overline, title, actions, band, slim, overlap, notes, ...body }) {
  const bandStays = !useLargeText() && slim;
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const sides = useGutter();
  const [notesHeight, setNotesHeight] = useState(0);
  const aboveTabs = Math.max(bottom, space.md) + sizes.tabBar + space.sm;
  const buttons = (
    <>
      {actions}
      <NewsButton />
      <SettingsButton />
    </>
  );
  const top = (
    <Band overline={overline} title={title} actions={buttons} slim={slim} overlap={overlap}>
      {band}
    </Band>
  );
  return (
    <ScreenFrame title={title} topColor="band">
      {bandStays && top}
      <ScreenBody
        top={!bandStays && top}
        bottomSpace={bottom + sizes.tabBar + space.xxxl + notesHeight}
        {...body}
      />
      {notes && (
        <ScrollView
          style={[styles.notes, { bottom: aboveTabs, left: sides, right: sides }]}
          contentContainerStyle={{ gap: space.xs }}
          onLayout={({ nativeEvent }) => setNotesHeight(nativeEvent.layout.height)}
        >
          {notes}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const useStyles = createStyles(({ colors, corners, shadows }) => ({
  notes: {
    position: 'absolute',
    maxHeight: '45%',
    borderRadius: corners.lg,
    backgroundColor: colors.panel,
    ...shadows.floating,
  },
  ring: { borderRadius: corners.pill, borderWidth: 2, borderColor: colors.bandOutline },
}));
