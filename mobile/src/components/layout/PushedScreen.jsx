import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, useGutter } from '../../theme';
import { Column } from '../Column';
import { RoundButton } from '../RoundButton';
import { Row } from '../Row';
import { Words } from '../Words';
import { PinnedFooter } from './PinnedFooter';
import { ScreenBody } from './ScreenBody';
import { ScreenFrame } from './ScreenFrame';

/** Back, or to `fallback` when the screen was opened by a link and has nothing behind it. */
export function goBack(fallback = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/**
 * A screen above the tabs. Its body scrolls, unless it is to `fill` the space with a layout of its
 * own. `footer` stays in view, above the keyboard.
 */
export function PushedScreen({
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
  const pinned = footer ? <PinnedFooter>{footer}</PinnedFooter> : null;
  return (
    <ScreenFrame title={title}>
      <Row gap="md" style={[styles.header, { paddingHorizontal: useGutter() }]}>
        <RoundButton icon="arrow-left" label="Back" onPress={onBack} />
        {start}
        <Column grow>
          <Words variant="heading" level={1} maxScale={1.3}>
            {title}
          </Words>
          {subtitle ? (
            <Words variant="small" color="inkSoft" maxScale={1.3}>
              {subtitle}
            </Words>
          ) : null}
        </Column>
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
          <ScreenBody bottomSpace={footer ? space.sm : bottom + space.lg} {...body} />
          <KeyboardStickyView offset={{ opened: bottom }}>{pinned}</KeyboardStickyView>
        </>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.md },
  fill: { flex: 1 },
});
