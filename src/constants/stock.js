export const PRODUCT_KIND_ICONS = {
  part: 'package-variant-closed',
  labour: 'account-wrench-outline',
};

export const PRODUCT_KINDS = Object.keys(PRODUCT_KIND_ICONS);

export const STOCK_DOCUMENT_ICONS = {
  PZ: { icon: 'tray-arrow-down', tone: 'green' },
  WZ: { icon: 'tray-arrow-up', tone: 'blue' },
  MM: { icon: 'swap-horizontal', tone: 'violet' },
  INW: { icon: 'clipboard-list-outline', tone: 'teal' },
};

export const STOCK_DOCUMENT_TYPES = Object.keys(STOCK_DOCUMENT_ICONS);

export const MAX_STOCK_LINE_COUNT = 500;
