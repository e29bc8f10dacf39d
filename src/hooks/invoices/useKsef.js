import deburr from 'lodash/deburr';
import { useTranslation } from 'react-i18next';

import { downloadKsefFile, rebuildKsefFile, recordKsefNumber } from '../../services/api/invoices';
import { shareBytes } from '../../services/documentSharing';
import { requestConfirmation } from '../../stores/feedbackStore';
import { useCompany } from '../../stores/sessionStore';
import { useServerMutation } from '../common/useServerMutation';

// Refusals that the user can override, since only they know what was submitted to KSeF.
const CONFIRMABLE_CODES = ['ksef_reference_missing', 'ksef_file_outdated'];

function getKsefFileName(invoiceNumber, isDemo) {
  return `${isDemo ? 'TEST-' : ''}${deburr(invoiceNumber).replace(/[^a-z\d]+/gi, '-')}.xml`;
}

export function useShareKsefFile(invoice) {
  const { t } = useTranslation('invoices');
  const { isDemo } = useCompany();

  async function shareFile() {
    await shareBytes({
      fileName: getKsefFileName(invoice.number, isDemo),
      mimeType: 'application/xml',
      bytes: await downloadKsefFile(invoice.id),
    });
  }

  function confirmRebuild({ code, details }) {
    const numbers = details.invoices.map(({ number }) => number).join(', ');
    return requestConfirmation({
      title: t(`ksef.confirmations.${code}.title`),
      message: t(`ksef.confirmations.${code}.message`, { numbers }),
      confirmLabel: t(`ksef.confirmations.${code}.confirm`),
    });
  }

  return useServerMutation({
    entities: ['invoice'],
    async mutationFn() {
      try {
        await shareFile();
      } catch (error) {
        if (!CONFIRMABLE_CODES.includes(error.code)) throw error;
        if (!(await confirmRebuild(error))) return;
        await rebuildKsefFile(invoice.id);
        await shareFile();
      }
    },
  });
}

export function useRecordKsefNumber(invoiceId) {
  return useServerMutation({
    entities: ['invoice'],
    mutationFn: (values) => recordKsefNumber(invoiceId, values),
  });
}
