import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/** Works outward from the cell that has focus, since moving that one would take its focus away. */
function putInOrder(list) {
  const cells = [...list.children].sort((one, other) => one.dataset.row - other.dataset.row);
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const pivot = focused < 0 ? Math.floor(cells.length / 2) : focused;

  for (let at = pivot - 1; at >= 0; at -= 1) {
    if (cells[at].nextSibling !== cells[at + 1]) cells[at + 1].before(cells[at]);
  }
  for (let at = pivot + 1; at < cells.length; at += 1) {
    if (cells[at].previousSibling !== cells[at - 1]) cells[at - 1].after(cells[at]);
  }
}

/**
 * Holds one row of a FlashList, which reuses a cell without moving it in the page. The Tab key and
 * screen readers go by the page's order, so a reused cell puts that right.
 */
export function ListCell({ ref, index, ...props }) {
  const cell = useRef(null);
  useImperativeHandle(ref, () => cell.current);
  useLayoutEffect(() => putInOrder(cell.current.parentNode), [index]);

  return <View ref={cell} dataSet={{ row: index }} {...props} />;
}
