import { Counter, Histogram } from 'prom-client';

export const requestSeconds = new Histogram({
  name: 'skyweft_request_seconds',
  help: 'Time to answer an API request.',
  labelNames: ['route', 'status'],
  buckets: [0.005, 0.02, 0.05, 0.2, 1, 5],
});

export const jobSeconds = new Histogram({
  name: 'skyweft_job_seconds',
  help: 'Time to run a background job.',
  labelNames: ['job', 'outcome'],
  buckets: [0.1, 1, 5, 30, 120, 900],
});

export const providerRequests = new Counter({
  name: 'skyweft_provider_requests_total',
  help: 'Requests to outside sources.',
  labelNames: ['host', 'outcome'],
});
