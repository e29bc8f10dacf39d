import { useTranslation } from 'react-i18next';

import { Card, Notice } from '../../../components';
import ContractHeading from './ContractHeading';

export default function SkippedContractCard({ item }) {
  const { t } = useTranslation('contracts');
  const tone = item.code === 'nothing_to_bill' ? 'gray' : 'amber';
  return (
    <Card isList>
      <ContractHeading item={item} tone={tone} />
      <Notice isBanner tone={tone} text={t(`billing.skipReasons.${item.code}`)} />
    </Card>
  );
}
