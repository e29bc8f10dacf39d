export const PAYMENT_METHOD_ICONS = {
  transfer: 'bank-outline',
  cash: 'cash',
  card: 'credit-card-outline',
};

/** The ageing buckets, in the order in which a party's documents are listed. */
export const BUCKET_TONES = {
  over_90: 'red',
  days_61_90: 'blue',
  days_31_60: 'violet',
  days_1_30: 'amber',
  not_due: 'green',
  to_refund: 'teal',
};
