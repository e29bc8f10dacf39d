import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, DetailRow, Divider, Headline, Notice } from '../../../components';
import { useBillingPreview } from '../../../hooks/contracts/useBilling';
import { spacing } from '../../../themes';
import { formatMonth, getMonthStart } from '../../../utils/dates';
import { formatMoney } from '../../../utils/formatNumbers';
import { sumMoney } from '../../../utils/money';

const INVOICED_GROUPS = ['ready', 'drafts', 'issued'];

function formatGrossTotal(items) {
  return formatMoney(sumMoney(items.map((item) => (item.invoice ?? item).totalGross)));
}

function countOpenContracts({ ready, missingReadings, drafts }) {
  return ready.length + missingReadings.length + drafts.length;
}

function UnbilledMonthNotice({ monthStart, onOpen }) {
  const { t } = useTranslation('contracts');
  const { data: groups } = useBillingPreview(monthStart);
  const count = groups ? countOpenContracts(groups) : 0;
  if (count === 0) return null;
  return (
    <Notice
      tone="amber"
      icon="calendar-alert"
      text={t('billing.unbilledMonth', { count, month: formatMonth(monthStart) })}
      action={{ label: t('billing.showMonth'), onPress: onOpen }}
    />
  );
}

export default function BillingSummary({ groups, monthOffset, onChangeMonth }) {
  const { t } = useTranslation('contracts');
  const groupNames = INVOICED_GROUPS.filter((name) => groups[name].length > 0);
  const isComplete = countOpenContracts(groups) === 0;
  const getGroupLabel = (name) => `${t(`billing.sections.${name}`)} (${groups[name].length})`;
  return (
    <Column gap="md" style={styles.summary}>
      <UnbilledMonthNotice
        monthStart={getMonthStart(monthOffset - 1)}
        onOpen={() => onChangeMonth(monthOffset - 1)}
      />
      {monthOffset === 0 && <Notice text={t('billing.currentMonth')} />}
      {groupNames.length > 0 && (
        <Card>
          <Headline
            label={t('billing.monthTotal')}
            value={formatGrossTotal(groupNames.flatMap((name) => groups[name]))}
            badge={isComplete && <Badge tone="green" label={t('billing.complete')} />}
          />
          <Divider />
          {groupNames.map((name) => (
            <DetailRow
              key={name}
              label={getGroupLabel(name)}
              value={formatGrossTotal(groups[name])}
            />
          ))}
          <DetailRow
            label={getGroupLabel('missingReadings')}
            value={groups.missingReadings.length > 0 && t('billing.notIncluded')}
          />
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { padding: spacing.lg, paddingBottom: 0 } });
