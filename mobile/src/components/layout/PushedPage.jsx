import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoidingView, KeyboardStickyView } from '../../services/keyboard';
import { sizes, space, useGutter, useLargeText } from '../../theme';
import { Column } from '../Column';
import { RoundButton } from '../RoundButton';
import { Row } from '../Row';
import { Words } from '../Words';
import { PinnedFooter } from './PinnedFooter';
import { ScrollBody } from './ScrollBody';
import { ScreenFrame } from './ScreenFrame';

/** Back, or to `fallback` when the screen was opened by a link and has nothing behind it. */
export function goBack(fallback = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** A `brief` one keeps to a line for each part, and leaves the height to what is under it. */
function Heading({ title, subtitle, brief, ...column }) {
  const lines = brief ? 1 : undefined;
  return (
    <Column {...column}>
      <Words variant={brief ? 'subheading' : 'heading'} level={1} numberOfLines={lines}>
        {title}
      </Words>
      {subtitle ? (
        <Words variant="small" color="inkSoft" numberOfLines={lines}>
          {subtitle}
        </Words>
      ) : null}
    </Column>
  );
}

/**
 * A screen above the tabs. Its body scrolls, unless it is to `fill` the space with a layout of its
 * own. `footer` stays in view, above the keyboard.
 */
export function PushedPage({
  Body = ScrollBody,
  title,
  subtitle,
  start,
  actions,
  backTo,
  onBack = () => goBack(backTo),
  footer,
  fill,
  ...body
}) {
  const { bottom } = useSafeAreaInsets();
  const sides = { paddingHorizontal: useGutter() };
  const largeText = useLargeText();
  const pinned = footer ? <PinnedFooter>{footer}</PinnedFooter> : null;
  // Large text needs the whole width and much of the height, so the heading scrolls with the body.
  const scrollingHeading = largeText && !fill && (
    <Heading title={title} subtitle={subtitle} style={[styles.scrolling, sides]} />
  );
  return (
    <ScreenFrame title={title}>
      <Row gap="md" spread style={[styles.header, sides]}>
        <RoundButton icon="arrow-left" label="Back" onPress={onBack} />
        {start}
        {!scrollingHeading && <Heading grow title={title} subtitle={subtitle} brief={fill} />}
        {actions}
      </Row>
      {fill ? (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={styles.fill}
        >
          {body.children}
          {pinned}
        </KeyboardAvoidingView>
      ) : (
        <>
          <Body
            top={scrollingHeading}
            bottomSpace={footer ? space.sm : bottom + space.lg}
            {...body}
          />
          <KeyboardStickyView offset={{ opened: bottom }}>{pinned}</KeyboardStickyView>
        </>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: sizes.banner + space.xs, paddingBottom: space.md },
  scrolling: { paddingBottom: space.lg },
  fill: { flex: 1 },
});
