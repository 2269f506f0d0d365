import { useRef } from 'react';

/**
 * Keeps the row being read in place when older rows load above it. In a browser FlashList does so
 * only roughly: it corrects from a stale offset each time it measures more of the new rows.
 */
export function useHeldPlace(listRef, atEnd) {
  const place = useRef(null);

  /** The rider has scrolled, or is about to be taken elsewhere. */
  function letGo() {
    const list = listRef.current;
    const { data } = list.props;
    const index = list.getFirstVisibleIndex();
    place.current = data[index] && {
      key: data[index].key,
      offset: list.getLayout(index).y - list.getAbsoluteLastScrollOffset(),
      topKey: data[0].key,
    };
  }

  function handleLayout() {
    const list = listRef.current;
    if (!list || !place.current) return;
    const { data } = list.props;
    const { key, offset, topKey } = place.current;
    const index = atEnd || data[0]?.key === topKey ? -1 : data.findIndex((row) => row.key === key);
    if (index < 0) letGo();
    else list.scrollToOffset({ offset: list.getLayout(index).y - offset, animated: false });
  }

  return { letGo, onLayout: handleLayout };
}
