import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, Headline, IconTile, Text } from '../../../components';
import { spacing } from '../../../themes';
import { formatDate } from '../../../utils/dates';
import { formatMoney, formatQuantity } from '../../../utils/formatNumbers';
import { formatReportPeriod, includesToday } from '../../../utils/reportPeriods';
import { joinDetails } from '../../../utils/text';
import ReportChart from './ReportChart';

const AXIS_DATE_PATTERNS = { day: 'd MMM', week: 'd MMM', month: 'LLL', year: 'yyyy' };
const CHARTED_CUSTOMER_COUNT = 5;
const MAX_CHANGE_PERCENT = 999;

function listSeriesPoints({ series, interval }) {
  const hasRepeatedMonths = interval === 'month' && series.length > 12;
  return series.map((point) => ({
    label: formatDate(point.dateFrom, hasRepeatedMonths ? 'LLL yy' : AXIS_DATE_PATTERNS[interval]),
    value: point.value,
    isCurrent: includesToday(point),
  }));
}

/** A name does not fit under a bar, so the label is the customer's rank in the table. */
function listCustomerPoints({ rows }) {
  return rows
    .slice(0, CHARTED_CUSTOMER_COUNT)
    .map(({ net }, index) => ({ label: `${index + 1}.`, value: net }));
}

function ChangeBadge({ changePct, isLowerBetter }) {
  const change = Big(changePct);
  if (change.eq(0)) return <Badge label="0%" />;
  const percentText = change.abs().gt(MAX_CHANGE_PERCENT)
    ? `>${MAX_CHANGE_PERCENT}`
    : formatQuantity(change.abs());
  return (
    <Badge
      tone={change.lt(0) === isLowerBetter ? 'green' : 'red'}
      label={`${change.gt(0) ? '▲' : '▼'} ${percentText}%`}
    />
  );
}

function EmptyChart() {
  const { t } = useTranslation('reports');
  return (
    <Column align="center" gap="sm" style={styles.emptyChart}>
      <IconTile icon="chart-bar" size={64} />
      <Text variant="bodyStrong" align="center">
        {t('emptyChartTitle')}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {t('emptyChartMessage')}
      </Text>
    </Column>
  );
}

/** The headline figure of `report` against the previous period, and its chart. */
export default function ReportSummary({ reportName, report }) {
  const { t } = useTranslation('reports');
  const { value, previousValue, changePct, previousDateFrom, previousDateTo } = report.headline;
  const formatValue = report.unit === 'money' ? formatMoney : formatQuantity;
  const label = t(`${reportName}.headline`);
  const points =
    reportName === 'customer-turnover' ? listCustomerPoints(report) : listSeriesPoints(report);

  return (
    <Card>
      <Headline
        label={joinDetails(label, includesToday(report) && t('period.inProgress'))}
        value={formatValue(value)}
        badge={
          changePct !== null && (
            <ChangeBadge changePct={changePct} isLowerBetter={reportName === 'costs'} />
          )
        }
      />
      <Text variant="caption" color="textSecondary">
        {t('previousValue', {
          value: formatValue(previousValue),
          period: formatReportPeriod({ dateFrom: previousDateFrom, dateTo: previousDateTo }),
        })}
      </Text>
      {points.every((point) => Big(point.value).eq(0)) ? (
        <EmptyChart />
      ) : (
        <ReportChart label={t('chart', { label })} points={points} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ emptyChart: { paddingVertical: spacing.xxl } });
