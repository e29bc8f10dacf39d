import groupBy from 'lodash/groupBy';

import { isDraft } from './invoices';

function getSkippedGroupName({ code, invoice }) {
  if (invoice) return isDraft(invoice) ? 'drafts' : 'issued';
  return code === 'missing_readings' ? 'missingReadings' : 'skipped';
}

/** Splits the contracts of a billing run by what is left to do with them. */
export function groupBillingRun({ invoices, skippedContracts }) {
  const emptyGroups = { missingReadings: [], drafts: [], issued: [], skipped: [] };
  return { ...emptyGroups, ...groupBy(skippedContracts, getSkippedGroupName), ready: invoices };
}

/** Returns one group for each device and date, because one sheet takes all of its readings. */
export function groupMissingReadings(missingReadings) {
  return groupBy(missingReadings, ({ deviceId, readingDate }) => `${deviceId} ${readingDate}`);
}

/** No later invoice would bill the usage before a closing reading. */
export function canDeferUsage({ missingReadings }) {
  return missingReadings.every(({ kind }) => kind !== 'closing');
}
