// `test-vectors/rules.json` keeps the status flow in agreement with the server's.
export const NEXT_STATUSES = {
  new: ['in_progress', 'cancelled'],
  assigned: ['in_progress', 'cancelled'],
  in_progress: ['waiting_parts', 'done', 'cancelled'],
  waiting_parts: ['in_progress', 'cancelled'],
  done: ['in_progress', 'handed_over', 'cancelled'],
  handed_over: [],
  cancelled: [],
};

export const ORDER_STATUSES = Object.keys(NEXT_STATUSES);
export const UNSTARTED_STATUSES = ['new', 'assigned'];
export const UNFINISHED_STATUSES = [...UNSTARTED_STATUSES, 'in_progress', 'waiting_parts'];
export const OPEN_STATUSES = [...UNFINISHED_STATUSES, 'done'];

export const DEFAULT_DURATION_MINUTES = 60;

export const ORDER_PRIORITIES = ['low', 'normal', 'high', 'urgent'];
export const LOCATION_ICONS = { workshop: 'store-outline', mobile: 'van-utility' };
export const SCHEDULE_ICON = 'calendar-month-outline';
export const INSPECTION_ICON = 'calendar-sync-outline';
export const PRIORITY_TONES = { high: 'amber', urgent: 'red' };
export const ESTIMATE_TONES = { pending: 'amber', accepted: 'green', declined: 'red' };
