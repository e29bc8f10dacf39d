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
import { formatDate } from '../../../utils/dates';

/** A technician's `contract` has no `monthlyNet`. */
export default function ContractTerms({ contract }) {
  const { t } = useTranslation('contracts');
  const { monthlyNet, end, includedVisits, visitPeriod } = contract;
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
    </Card>
  );
}
