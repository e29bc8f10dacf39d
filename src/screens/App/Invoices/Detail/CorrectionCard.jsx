import { useTranslation } from 'react-i18next';

import { Card, DetailRow } from '../../../../components';
import { formatAddress } from '../../../../utils/contactDetails';

function formatBuyer(buyer) {
  return `${buyer.name}\n${formatAddress(buyer)}`.trim();
}

export default function CorrectionCard({ correction }) {
  const { t } = useTranslation('invoices');
  const { correctionReason, previousBuyer, buyer } = correction;
  return (
    <Card>
      <DetailRow label={t('correction.reason')} value={correctionReason} />
      {previousBuyer && (
        <>
          <DetailRow label={t('correction.previousBuyer')} value={formatBuyer(previousBuyer)} />
          <DetailRow label={t('correction.newBuyer')} value={formatBuyer(buyer)} />
        </>
      )}
    </Card>
  );
}
