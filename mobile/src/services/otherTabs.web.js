/** Calls back with the key whenever another tab of this browser stores something. */
export function onStoredElsewhere(listener) {
  window.addEventListener('storage', ({ key }) => listener(key));
}
