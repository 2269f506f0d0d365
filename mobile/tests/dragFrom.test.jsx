import { render, screen } from '@testing-library/react-native';
import { GestureDetector, GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { DragFrom } from '../src/screens/calendar/DragFrom';

test.each([
  ['is lifted', State.END, true],
  ['is taken by the scroll view', State.CANCELLED, false],
])('a drag that %s reports its day, its way and how it ended', (_how, state, completed) => {
  const [editor, onMove] = [{ touch: jest.fn(), endDrag: jest.fn() }, jest.fn()];
  render(
    <GestureHandlerRootView>
      <DragFrom date="2027-02-11" editor={editor} slack={14} onMove={onMove} />
    </GestureHandlerRootView>,
  );
  fireGestureHandler(screen.UNSAFE_getByType(GestureDetector).props.gesture, [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { x: 90, y: 10 },
    { state },
  ]);

  expect(editor.touch).toHaveBeenCalledWith('2027-02-11');
  expect(onMove).toHaveBeenLastCalledWith(expect.objectContaining({ x: 90, y: 10 }));
  expect(editor.endDrag).toHaveBeenCalledWith(completed);
});
