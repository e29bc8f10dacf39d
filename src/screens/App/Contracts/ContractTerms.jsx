import { useTranslation } from 'react-i18next';

import {
  Amount,
  Card,
  ContractStatusBadge,
  DetailRow,
  Divider,
  Row,
  Text,
} from '../../../components';
import { useCompany } from '../../../stores/sessionStore';
import { formatDate } from '../../../utils/dates';
import { formatVatRate } from '../../../utils/formatNumbers';

/** A technician's `contract` has no `monthlyNet`. */
export default function ContractTerms({ contract }) {
  const { t } = useTranslation('contracts');
  const { monthlyNet, vatRate, pricesFrom, end, includedVisits, visitPeriod } = contract;
  const { defaultVatRate } = useCompany();
  return (
    <Card>
      <Row align="flex-start">
        <Text fill role="heading" variant="heading">
          {contract.title}
        </Text>
        <ContractStatusBadge status={contract.status} />
      </Row>
      {Boolean(monthlyNet) && (
        <Row wrap align="baseline">
          <Amount value={monthlyNet} variant="display" />
          <Text variant="caption" color="textSecondary">
            {t('netPerMonth')}
          </Text>
        </Row>
      )}
      <Divider />
      <DetailRow label={t('fields.start')} value={formatDate(contract.start)} />
      <DetailRow label={t('fields.end')} value={end ? formatDate(end) : t('indefinite')} />
      <DetailRow
        label={t('fields.includedVisits')}
        value={
          includedVisits !== null && t(`visitCounts.${visitPeriod}`, { visitCount: includedVisits })
        }
      />
      {Boolean(monthlyNet) && (
        <>
          <DetailRow
            label={t('pricing.vatRate')}
            value={formatVatRate(vatRate ?? defaultVatRate)}
          />
          <DetailRow label={t('prices.from')} value={pricesFrom && formatDate(pricesFrom)} />
        </>
      )}
    </Card>
  );
}
