import { useTranslation } from 'react-i18next';

import { ActionBar, Button } from '../../../components';
import { useCreateDrafts } from '../../../hooks/contracts/useBilling';
import { requestConfirmation, showError, showSnackbar } from '../../../stores/feedbackStore';
import { formatMoney } from '../../../utils/formatNumbers';
import { sumMoney } from '../../../utils/money';

export default function BillingActions({ groups: { ready, drafts }, monthStart, issueMutation }) {
  const { t } = useTranslation('contracts');
  const draftMutation = useCreateDrafts(monthStart);
  if (ready.length === 0 && drafts.length === 0) return null;

  function createDrafts() {
    return draftMutation
      .mutateAsync()
      .then(
        ({ invoices }) => showSnackbar(t('billing.drafted', { count: invoices.length })),
        showError,
      );
  }

  function reportIssueResult({ invoices, refusedDrafts }) {
    const counts = { issuedCount: invoices.length, refusedCount: refusedDrafts.length };
    showSnackbar(
      refusedDrafts.length > 0
        ? t('billing.partlyIssued', counts)
        : t('billing.issued', { count: invoices.length }),
    );
  }

  async function issueDrafts() {
    const total = formatMoney(sumMoney(drafts.map(({ invoice }) => invoice.totalGross)));
    const isConfirmed = await requestConfirmation({
      title: t('billing.issueTitle', { count: drafts.length }),
      message: t('billing.issueMessage', { total }),
      confirmLabel: t('billing.confirmIssue'),
    });
    if (isConfirmed) await issueMutation.mutateAsync().then(reportIssueResult, showError);
  }

  return (
    <ActionBar>
      {drafts.length > 0 && (
        <Button
          needsConnection
          icon="check-all"
          variant={ready.length > 0 ? 'outlined' : 'primary'}
          label={t('billing.issue', { count: drafts.length })}
          isLoading={issueMutation.isPending}
          disabled={draftMutation.isPending}
          onPress={issueDrafts}
        />
      )}
      {ready.length > 0 && (
        <Button
          needsConnection
          icon="file-document-plus-outline"
          label={t('billing.createDrafts', { count: ready.length })}
          isLoading={draftMutation.isPending}
          onPress={createDrafts}
        />
      )}
    </ActionBar>
  );
}
