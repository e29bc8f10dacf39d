import { useTranslation } from 'react-i18next';

import Badge from '../atoms/Badge';

const TONES = { pending: 'amber', ready: 'green', failed: 'red' };

/** The status of a file that the server prepares in the background. */
export default function JobStatusBadge({ status }) {
  const { t } = useTranslation('exports');
  return <Badge tone={TONES[status]} label={t(`statuses.${status}`)} />;
}
