import sumBy from 'lodash/sumBy';

import { i18n } from '../../../i18n';
import { formatDuration } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

/** Returns the number of `visits` and their total duration. */
export function describeWorkload(visits) {
  if (visits.length === 0) return i18n.t('schedule:noVisits');
  return joinDetails(
    i18n.t('schedule:visitCount', { count: visits.length }),
    formatDuration(sumBy(visits, 'durationMinutes')),
  );
}
