export const CONTRACT_ICON = 'file-sign';

export const CONTRACT_STATUS_TONES = {
  upcoming: 'blue',
  active: 'green',
  ended: 'gray',
  archived: 'gray',
};

export const VISIT_PERIODS = ['month', 'year'];
