import { createSignal } from '../utils/signal';

const notifications = createSignal();

/** The push interface. This local version reaches only an open app; a vendor's plugs in here. */
export const push = {
  /** Resolves to whether notifications are permitted. In-app ones need no permission. */
  register: async () => ({ granted: true }),

  /**
   * Calls back with each `{ title, body, href, tag, riderId }`, and returns the way to stop. One
   * with a `tag` takes the place of the last with that tag.
   */
  onNotification: notifications.subscribe,
};

export const raiseLocally = notifications.emit;
