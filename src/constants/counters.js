export const COUNTER_ICON = 'counter';

export const MAX_COUNTER_COUNT = 10;

/** The server's name for a device's first counter. It is printed on invoices, so it is Polish. */
export const DEFAULT_COUNTER_NAME = 'Licznik';
