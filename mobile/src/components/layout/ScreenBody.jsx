import { Children } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { space, useGutter } from '../../theme';
import { PagedList } from '../PagedList';
import { useRefresh } from '../useRefresh';

// Room under a focused field for its error, and for a pinned footer.
const ABOVE_KEYBOARD = 120;

/** The part of a screen that scrolls: `top`, the children, and then the rows of `list` if any. */
export function ScreenBody({ top, list, bottomSpace, onRefresh, children, ...scroll }) {
  const gutter = useGutter();
  const refresh = useRefresh(onRefresh);
  const content = (
    <>
      {top}
      {Children.toArray(children).length > 0 ? (
        <View
          style={{ flexGrow: 1, gap: space.lg, paddingHorizontal: gutter, paddingBottom: space.lg }}
        >
          {children}
        </View>
      ) : null}
    </>
  );

  if (list)
    return <PagedList header={content} gutter={gutter} bottomSpace={bottomSpace} {...list} />;
  return (
    <KeyboardAwareScrollView
      bottomOffset={ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      refreshControl={refresh && <RefreshControl {...refresh} />}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomSpace }}
      {...scroll}
    >
      {content}
    </KeyboardAwareScrollView>
  );
}
