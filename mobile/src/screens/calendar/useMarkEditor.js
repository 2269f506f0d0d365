import { nextSlot } from '@ski-buddy/rules';
import { selectionAsync } from 'expo-haptics';
import { useMemo } from 'react';
import { createStore, useStore } from 'zustand';

import { isOnMyTrip, markOn, queueMarks } from '../../api/marks';
import { offerToCallOff } from '../../hooks/useRides';
import { runBetween, setTo } from '../../utils/fortnight';

/** Clearing a day of a trip leaves it free all day, so a ride then is not in question. */
function saveMarks(resortId, days) {
  queueMarks(resortId, days);
  const isCleared = (ride) =>
    days.some(
      ({ date, slot }) => !slot && date === ride.date && ride.resort.linkedIds.includes(resortId),
    );
  offerToCallOff((ride) => isCleared(ride) && !isOnMyTrip(ride));
}

/**
 * Every way to change the marks at one resort. Its state is outside React, so that a day, the Undo
 * button and the brushes each render only for their own part of it.
 *
 * `brush` is null while taps cycle, or `{ slot }`. `stroke` is a drag that is under way.
 */
function createMarkEditor(resortId) {
  const store = createStore(() => ({ steps: [], brush: null, stroke: null }));
  const markOf = (date) => markOn(resortId, date);
  let touched = null;

  /** One step of Undo. Answers how many days it changed. */
  function apply(days) {
    const changed = days.filter(({ date, slot }) => slot !== markOf(date));
    if (changed.length === 0) return 0;
    const before = changed.map(({ date }) => ({ date, slot: markOf(date) }));
    store.setState(({ steps }) => ({ steps: [...steps, before] }));
    saveMarks(resortId, changed);
    selectionAsync();
    return changed.length;
  }

  const set = (date, slot) => apply([{ date, slot }]);

  function tap(date) {
    const { brush } = store.getState();
    set(date, brush ? brush.slot : nextSlot(markOf(date)));
  }

  return {
    resortId,
    store,
    markOf,
    apply,
    set,

    pickBrush: (brush) => store.setState({ brush }),

    press(date) {
      if (!store.getState().stroke) tap(date);
    },

    /** Marks only the days that have no mark yet. */
    fill: (days) => apply(days.filter(({ date }) => !markOf(date))),

    undo(today) {
      const { steps } = store.getState();
      const days = steps.at(-1).filter(({ date }) => date >= today);
      store.setState({ steps: steps.slice(0, -1) });
      if (days.length > 0) saveMarks(resortId, days);
      selectionAsync();
    },

    touch(date) {
      touched = date;
    },

    /** Without a brush a drag spreads the first day's mark, or all day if it has none. */
    dragTo(date, dates) {
      const { brush, stroke } = store.getState();
      const left = date !== touched || stroke?.run.length > 0;
      const run = left ? runBetween(dates, touched, date) : [];
      if (String(run) === String(stroke?.run)) return;
      store.setState({ stroke: { run, slot: brush ? brush.slot : (markOf(touched) ?? 'all') } });
      if (left) selectionAsync();
    },

    endDrag(completed) {
      const { stroke } = store.getState();
      if (!stroke) return;
      // A drag that never left its first day was a gloved tap that slid.
      if (completed && stroke.run.length === 0) tap(touched);
      else if (completed) apply(setTo(stroke.run, stroke.slot));
      // A browser follows a mouse drag with a click on its first day, which is not a tap.
      setTimeout(() => store.setState({ stroke: null }));
    },
  };
}

export const useMarkEditor = (resortId) => useMemo(() => createMarkEditor(resortId), [resortId]);

export const useBrush = (editor) => useStore(editor.store, ({ brush }) => brush);

export const useCanUndo = (editor) => useStore(editor.store, ({ steps }) => steps.length > 0);

/** The slot that a drag is about to give this day, or undefined when none covers it. */
export const useStrokeOn = (editor, date) =>
  useStore(editor.store, ({ stroke }) => (stroke?.run.includes(date) ? stroke.slot : undefined));
