import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, DetailRow, Divider, EmptyCard, Section } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { formatMoney, formatQuantity, formatVatRate } from '../../../utils/formatNumbers';

export default function VatSection({ payable }) {
  const { t } = useTranslation('payments');
  const { vatAmounts, deductibleVat, deductionPct, deductionDate, ksefNumber, ksefMarker } =
    payable;
  return (
    <Section title={t('vat.title')}>
      {vatAmounts.length === 0 ? (
        <EmptyCard message={t('vat.none')} />
      ) : (
        <Card>
          {vatAmounts.map(({ vatRate, net, vat }) => (
            <Fragment key={vatRate}>
              <DetailRow
                label={t('vat.net', { rate: formatVatRate(vatRate) })}
                value={formatMoney(net)}
              />
              <DetailRow
                label={t('vat.vat', { rate: formatVatRate(vatRate) })}
                value={formatMoney(vat)}
              />
            </Fragment>
          ))}
          <Divider />
          <DetailRow
            label={t('vat.deducted', { percent: formatQuantity(deductionPct) })}
            value={formatMoney(deductibleVat)}
          />
          <DetailRow
            label={t('vat.deductionMonth')}
            value={deductionDate && formatDate(deductionDate, 'LLLL yyyy')}
          />
          <DetailRow
            label={t('vat.purchaseKind')}
            value={payable.isFixedAsset && t('vat.fixedAsset')}
          />
          <DetailRow label={t('vat.ksefNumber')} value={ksefNumber} />
          <DetailRow
            label={t('vat.jpkMarker')}
            value={ksefMarker && t(`vat.ksefMarkers.${ksefMarker}`)}
          />
        </Card>
      )}
    </Section>
  );
}
