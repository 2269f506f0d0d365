import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { Button } from './Button';
import { Problem } from './forms/Field';
import { ListCell } from './ListCell';
import { QueryState } from './States';
import { useRefresh } from './useRefresh';

const NO_ANCHOR = { disabled: true };

const idOf = (item) => item.id;

/** A query's rows, with its loading, empty and error states, pull to refresh, and further pages. */
export function PagedList({
  query,
  items = query.items ?? query.data?.items ?? query.data ?? [],
  renderItem,
  keyOf = idOf,
  header,
  empty,
  footer,
  gap = 'md',
  gutter = 0,
  bottomSpace = 0,
  ...props
}) {
  const refresh = useRefresh(query.refetch);
  const sides = { paddingHorizontal: gutter };
  const cell = [sides, { paddingBottom: space[gap] }];

  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => <View style={cell}>{renderItem(item, index)}</View>}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={cell}>
          <QueryState query={query}>{() => empty}</QueryState>
        </View>
      }
      ListFooterComponent={
        <View style={[styles.footer, sides, { paddingBottom: bottomSpace }]}>
          {query.data?.pages?.at(-1).nextCursor && (
            <Button
              variant="plain"
              label="Show more"
              busy={query.isFetchingNextPage}
              onPress={query.loadMore}
            />
          )}
          <Problem message={query.nextPageError?.message} />
          {footer}
        </View>
      }
      onEndReached={query.loadMore}
      maintainVisibleContentPosition={NO_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...refresh}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.lg },
});
