export const INVOICE_ICONS = {
  invoice: { icon: 'file-document-outline', tone: 'blue' },
  correction: { icon: 'file-document-edit-outline', tone: 'amber' },
  advance: { icon: 'cash-clock', tone: 'violet' },
  proforma: { icon: 'file-outline', tone: 'gray' },
  receipt: { icon: 'receipt-text-outline', tone: 'teal' },
};

export const INVOICE_TYPES = Object.keys(INVOICE_ICONS);

export const MAX_INVOICE_LINE_COUNT = 500;
