import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, RoundButton } from '..';
import { sizes, space, useGutter } from '../../theme';
import { ListCell } from '../ListCell';
import { MessageRow, UnsentRow } from './MessageRow';
import { useHeldPlace } from './useHeldPlace';

const NEAR_END = 0.2;

const ANCHOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END,
  animateAutoScrollToBottom: false,
};

const keyOf = (row) => row.key;
const kindOf = (row) => row.kind;

/** Follows the newest message while the rider is at the end, and otherwise holds still. */
export function MessageList({
  ref,
  rows,
  opening,
  older,
  unread,
  atEnd,
  onAtEnd,
  onRetry,
  onDiscard,
  today,
  inRoom,
  onOptions,
}) {
  const list = useRef(null);
  const sides = { paddingHorizontal: useGutter() };
  const place = useHeldPlace(list, atEnd);

  function showLatest() {
    place.letGo();
    list.current.scrollToEnd({ animated: false });
  }
  useImperativeHandle(ref, () => ({ showLatest }));

  function contentOf({ kind, key: _key, ...row }) {
    if (kind === 'opening') return opening;
    if (kind === 'unsent') return <UnsentRow {...row} onRetry={onRetry} onDiscard={onDiscard} />;
    return <MessageRow {...row} today={today} inRoom={inRoom} onOptions={onOptions} />;
  }

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const below = contentSize.height - contentOffset.y - layoutMeasurement.height;
    place.letGo();
    onAtEnd(below <= NEAR_END * layoutMeasurement.height);
  }

  return (
    <View style={styles.frame}>
      <FlashList
        ref={list}
        testID="messages"
        tabIndex={0}
        data={rows}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={({ item }) => <View style={sides}>{contentOf(item)}</View>}
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={ANCHOR}
        onStartReached={older.onLoad}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        onCommitLayoutEffect={place.onLayout}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        ListHeaderComponent={
          <View style={styles.header}>
            {older.exist && (
              <Button
                compact
                variant="plain"
                label="Earlier"
                icon="arrow-up"
                busy={older.loading}
                onPress={older.onLoad}
              />
            )}
          </View>
        }
        ListFooterComponent={<View style={styles.footer} />}
      />
      {!atEnd && (
        <RoundButton
          icon="chevron-double-down"
          label={unread ? `Go to the latest, ${unread} new` : 'Go to the latest'}
          count={unread}
          style={styles.latest}
          onPress={showLatest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // The list does not make up for a header that changes height.
  header: { height: sizes.control, alignItems: 'center', justifyContent: 'center' },
  footer: { height: space.md },
  latest: { position: 'absolute', right: space.lg, bottom: space.md },
});
