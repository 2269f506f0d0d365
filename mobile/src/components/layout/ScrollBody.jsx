import { Children } from 'react';
import { RefreshControl, View } from 'react-native';

import { KeyboardAwareScrollView } from '../../services/keyboard';
import { space, useGutter } from '../../theme';
import { useRefresh } from '../useRefresh';

// Room under a focused field for its error, and for a pinned footer.
const ABOVE_KEYBOARD = 120;

export function BodyContent({ top, children }) {
  const inset = {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: useGutter(),
    paddingBottom: space.lg,
  };
  return (
    <>
      {top}
      {Children.toArray(children).length > 0 && <View style={inset}>{children}</View>}
    </>
  );
}

/** The part of a screen that scrolls: `top`, and then the children. */
export function ScrollBody({ top, bottomSpace, onRefresh, children, ...scroll }) {
  const refresh = useRefresh(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      refreshControl={refresh && <RefreshControl {...refresh} />}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomSpace }}
      {...scroll}
    >
      <BodyContent top={top}>{children}</BodyContent>
    </KeyboardAwareScrollView>
  );
}
