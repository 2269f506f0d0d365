/** Work that no caller waits for. A failure is logged, and shutdown waits for the rest. */
export function createBackground(log) {
  const running = new Set();

  return {
    run(task) {
      const done = Promise.resolve()
        .then(task)
        .catch((error) => log.error({ error }, 'background work failed'))
        .finally(() => running.delete(done));
      running.add(done);
    },
    async settled() {
      while (running.size > 0) await Promise.all(running);
    },
  };
}
