import { monitorEventLoopDelay } from 'node:perf_hooks';

import { Counter, Gauge, Histogram, Registry } from 'prom-client';

import { SECOND } from '../../rules/index.js';

/** This process's figures, for `GET /metrics`. */
export function createMetrics({ db, clock, live }) {
  const registry = new Registry();
  const named = (name, help) => ({ name: `ski_buddy_${name}`, help, registers: [registry] });
  const loopDelay = monitorEventLoopDelay();
  loopDelay.enable();

  const gauge = (name, help, read) =>
    new Gauge({
      ...named(name, help),
      async collect() {
        this.set(await read());
      },
    });
  const secondsSince = (record) => (record ? (clock.now() - record.createdAt) / SECOND : 0);

  gauge('sockets', 'Open sockets', live.countSockets);
  gauge('mail_queue_age_seconds', 'The age of the oldest news that is still to be mailed', () =>
    db.notices.oldestUnmailed().then(secondsSince),
  );
  gauge('oldest_open_report_seconds', 'The age of the oldest open report', () =>
    db.reports.oldestOpen().then(secondsSince),
  );
  gauge('event_loop_delay_seconds', 'The 99th percentile since the last reading', () => {
    const seconds = loopDelay.percentile(99) / 1e9;
    loopDelay.reset();
    return seconds;
  });

  return {
    registry,
    calls: new Histogram({
      ...named('call_seconds', 'How long calls take'),
      labelNames: ['method', 'route', 'status'],
    }),
    shed: new Counter({
      ...named('shed_calls_total', 'Calls that were turned away under load'),
      labelNames: ['rank'],
    }),
  };
}
