import { useTranslation } from 'react-i18next';

import { IconButton, Row, Text } from '../../../components';
import { formatMonth, getMonthStart } from '../../../utils/dates';

/** `monthOffset` counts from the current month, which is the last one that can be billed. */
export default function MonthSelector({ monthOffset, onChange }) {
  const { t } = useTranslation('contracts');
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        color="onHeader"
        label={t('billing.previousMonth')}
        onPress={() => onChange(monthOffset - 1)}
      />
      <Text fill variant="bodyStrong" color="onHeader" align="center" aria-live="polite">
        {formatMonth(getMonthStart(monthOffset))}
      </Text>
      <IconButton
        icon="chevron-right"
        color="onHeader"
        label={t('billing.nextMonth')}
        disabled={monthOffset === 0}
        onPress={() => onChange(monthOffset + 1)}
      />
    </Row>
  );
}
