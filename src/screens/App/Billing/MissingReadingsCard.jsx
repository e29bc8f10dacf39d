import { useTranslation } from 'react-i18next';

import { Card, TextButton } from '../../../components';
import { useCreateDrafts } from '../../../hooks/contracts/useBilling';
import { requestConfirmation, showError, showSnackbar } from '../../../stores/feedbackStore';
import { canDeferUsage, groupMissingReadings } from '../../../utils/billing';
import ContractHeading from './ContractHeading';
import MissingReadingRow from './MissingReadingRow';

export default function MissingReadingsCard({ item, monthStart }) {
  const { t } = useTranslation('contracts');
  const { mutateAsync: createDrafts } = useCreateDrafts(monthStart);

  function reportResult({ invoices, skippedContracts }) {
    showSnackbar(
      invoices.length > 0
        ? t('billing.drafted', { count: invoices.length })
        : t(`billing.skipReasons.${skippedContracts.at(-1)?.code ?? 'nothing_to_bill'}`),
    );
  }

  async function billWithoutReadings() {
    const isConfirmed = await requestConfirmation({
      title: t('billing.deferTitle'),
      message: t('billing.deferMessage'),
      confirmLabel: t('billing.confirmDefer'),
    });
    if (!isConfirmed) return;
    await createDrafts({ contractId: item.contractId, allowMissingReadings: true }).then(
      reportResult,
      showError,
    );
  }

  return (
    <Card isList>
      <ContractHeading item={item} tone="amber" />
      {Object.entries(groupMissingReadings(item.missingReadings)).map(([key, readings]) => (
        <MissingReadingRow key={key} readings={readings} />
      ))}
      {canDeferUsage(item) && (
        <TextButton label={t('billing.defer')} onPress={billWithoutReadings} />
      )}
    </Card>
  );
}
