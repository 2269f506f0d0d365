/** A promise to wait on, and the way to let it through. */
export function createGate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { opened, open };
}
