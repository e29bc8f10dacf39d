import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '../../../../components';
import { COVERAGE_ICONS } from '../../../../constants/contracts';
import { isCovered } from '../../../../utils/coverage';

/** Follows the total of `order`. Renders nothing if the customer pays for it. */
export default function NotChargedNote({ order }) {
  const { t } = useTranslation('contracts');
  if (!isCovered(order)) return null;
  return (
    <Row gap="xs" justify="flex-end">
      <Icon name={COVERAGE_ICONS[order.coverage]} size={16} color="green" />
      <Text variant="label" color="green">
        {t(`coverage.notCharged.${order.coverage}`)}
      </Text>
    </Row>
  );
}
