import { Counter, Gauge, Histogram, Registry } from 'prom-client';

const LATENCY_BUCKETS_SEC = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5, 30];

export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    panelsConnected: new Gauge({
      name: 'vakta_panels_connected',
      help: 'Panel sockets open on this process',
      registers,
    }),
    jobLagSeconds: new Histogram({
      name: 'vakta_job_lag_seconds',
      help: 'Time from a job being due to its start',
      labelNames: ['type'],
      buckets: LATENCY_BUCKETS_SEC,
      registers,
    }),
    deliveriesTotal: new Counter({
      name: 'vakta_deliveries_total',
      help: 'Delivery attempts by channel and outcome',
      labelNames: ['channel', 'outcome'],
      registers,
    }),
    alarmLatencySeconds: new Histogram({
      name: 'vakta_alarm_latency_seconds',
      help: 'Time from an incident opening to the push gateway accepting its notifications',
      buckets: LATENCY_BUCKETS_SEC,
      registers,
    }),
  };
}

export type Metrics = ReturnType<typeof createMetrics>;
