export const CONTRACT_ICON = 'file-sign';

export const CONTRACT_STATUS_TONES = {
  upcoming: 'blue',
  active: 'green',
  ended: 'gray',
  archived: 'gray',
};

export const VISIT_PERIODS = ['month', 'year'];

export const BILLING_ICON = 'calculator-variant-outline';

export const COVERAGE_ICONS = {
  paid: 'cash',
  warranty: 'shield-check-outline',
  contract: CONTRACT_ICON,
};
