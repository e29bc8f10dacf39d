// A pending job is also polled, in case the live connection is down.
export const JOB_POLL_INTERVAL_MS = 5000;
