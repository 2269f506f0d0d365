import { View } from 'react-native';

/** A browser's own pointer events, so that the calendar does not wait for the gesture library. */
export function DragFrom({ date, editor, brushing, slack, onMove, children }) {
  function handlePointerDown({ currentTarget: day, nativeEvent: down }) {
    if (!down.isPrimary || down.button !== 0) return;
    const listening = new AbortController();
    const on = (type, listener) =>
      window.addEventListener(type, listener, { capture: true, signal: listening.signal });
    let isDragging = false;

    function end(completed) {
      listening.abort();
      editor.endDrag(completed);
    }

    function follow({ x, y }) {
      const [isAcross, isUpOrDown] = [x - down.x, y - down.y].map((way) => Math.abs(way) > slack);
      if (isUpOrDown && !isDragging && !brushing) return end(false);
      isDragging = isDragging || isAcross || isUpOrDown;
      const corner = day.getBoundingClientRect();
      if (isDragging) onMove({ x: x - corner.x, y: y - corner.y });
    }

    editor.touch(date);
    on('pointermove', follow);
    on('pointerup', () => end(true));
    // The page has begun to scroll, or a second finger is down.
    for (const type of ['pointercancel', 'pointerdown']) on(type, () => end(false));
  }

  return (
    <View onPointerDown={handlePointerDown} style={{ touchAction: brushing ? 'none' : 'pan-y' }}>
      {children}
    </View>
  );
}
