export const byId = (id) => document.getElementById(id);

/** Strings among the children become text nodes. Nothing on this page is ever parsed as HTML. */
export function element(tag, properties, ...children) {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children);
  return node;
}

/** Runs `work` unless the area is already busy, and writes why it failed into `problem`. */
export async function attempt(area, problem, work) {
  if (area.ariaBusy === 'true') return;
  area.ariaBusy = 'true';
  problem.textContent = '';
  try {
    await work();
  } catch (failure) {
    problem.textContent = failure.message;
  }
  area.ariaBusy = 'false';
}

const moments = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

export const moment = (instant) => moments.format(new Date(instant));

export const counted = (count, thing) => `${count} ${thing}${count === 1 ? '' : 's'}`;
