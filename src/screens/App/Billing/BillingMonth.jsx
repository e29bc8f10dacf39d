import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedList, Section } from '../../../components';
import { BILLING_ICON } from '../../../constants/contracts';
import { useBillingPreview, useIssueDrafts } from '../../../hooks/contracts/useBilling';
import { spacing } from '../../../themes';
import { getMonthStart } from '../../../utils/dates';
import BilledInvoiceCard from './BilledInvoiceCard';
import BillingActions from './BillingActions';
import BillingSummary from './BillingSummary';
import CalculationCard from './CalculationCard';
import MissingReadingsCard from './MissingReadingsCard';
import SkippedContractCard from './SkippedContractCard';

// In the order in which the sections are listed.
const CARDS_BY_SECTION = {
  refused: BilledInvoiceCard,
  missingReadings: MissingReadingsCard,
  ready: CalculationCard,
  drafts: BilledInvoiceCard,
  skipped: SkippedContractCard,
  issued: BilledInvoiceCard,
};

function buildRows(groups, refusedDrafts = []) {
  const draftItems = groups.drafts.map((item) => ({
    ...item,
    error: refusedDrafts.find(({ id }) => id === item.invoice.id)?.error,
  }));
  const [refused, drafts] = partition(draftItems, 'error');
  const sections = { ...groups, refused, drafts };
  return Object.keys(CARDS_BY_SECTION).flatMap((section) =>
    sections[section].map((item, index) => ({
      id: item.invoice?.id ?? item.contractId,
      section,
      item,
      isFirst: index === 0,
    })),
  );
}

export default function BillingMonth({ monthOffset, onChangeMonth }) {
  const { t } = useTranslation('contracts');
  const navigation = useNavigation();
  const monthStart = getMonthStart(monthOffset);
  const { data: groups, error } = useBillingPreview(monthStart);
  const issueMutation = useIssueDrafts(monthStart);
  const rows = groups && buildRows(groups, issueMutation.data?.refusedDrafts);

  function renderRow({ id, section, item, isFirst }) {
    const ItemCard = CARDS_BY_SECTION[section];
    return (
      <View style={styles.row}>
        {isFirst && <Section title={t(`billing.sections.${section}`)} />}
        <ItemCard key={id} item={item} monthStart={monthStart} />
      </View>
    );
  }

  return (
    <>
      <PagedList
        isPlain
        list={{ items: rows, error }}
        header={
          rows?.length > 0 ? (
            <BillingSummary
              groups={groups}
              monthOffset={monthOffset}
              onChangeMonth={onChangeMonth}
            />
          ) : null
        }
        renderItem={renderRow}
        getItemType={({ section }) => section}
        emptyState={{
          icon: BILLING_ICON,
          title: t('billing.emptyTitle'),
          message: t('billing.emptyMessage'),
          action: {
            icon: 'plus',
            label: t('new'),
            onPress: () => navigation.navigate('ContractEditor'),
          },
        }}
      />
      {groups && (
        <BillingActions groups={groups} monthStart={monthStart} issueMutation={issueMutation} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
