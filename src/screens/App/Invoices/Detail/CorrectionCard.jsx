import { useTranslation } from 'react-i18next';

import { Card, LineRow } from '../../../../components';
import { formatAddress } from '../../../../utils/contactDetails';

function formatBuyer(buyer) {
  return `${buyer.name}\n${formatAddress(buyer)}`.trim();
}

export default function CorrectionCard({ correction }) {
  const { t } = useTranslation('invoices');
  const { correctionReason, previousBuyer, buyer } = correction;
  return (
    <Card isList>
      <LineRow title={t('correction.reason')} subtitle={correctionReason} />
      {previousBuyer && (
        <LineRow title={t('correction.previousBuyer')} subtitle={formatBuyer(previousBuyer)} />
      )}
      {previousBuyer && <LineRow title={t('correction.newBuyer')} subtitle={formatBuyer(buyer)} />}
    </Card>
  );
}
