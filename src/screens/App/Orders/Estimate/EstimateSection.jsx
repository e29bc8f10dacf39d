import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components';
import { useDisclosure } from '../../../../hooks/common/useDisclosure';
import { canCreateEstimate, getCostLimitExcess, hasEstimate } from '../../../../utils/estimates';
import CostLimitNotice from './CostLimitNotice';
import EstimateCard from './EstimateCard';
import NewEstimateSheet from './NewEstimateSheet';

/**
 * The cost limit warning and the estimate. The first estimate is offered with `offersCreate`,
 * or when the order exceeds its limit.
 */
export default function EstimateSection({ order, offersCreate }) {
  const { t } = useTranslation('intake');
  const sheet = useDisclosure();
  const isCreateOffered = offersCreate || Boolean(getCostLimitExcess(order));
  return (
    <>
      <CostLimitNotice order={order} />
      {hasEstimate(order) && <EstimateCard order={order} onReplace={sheet.open} />}
      {isCreateOffered && !hasEstimate(order) && canCreateEstimate(order) && (
        <Button
          variant="outlined"
          icon="calculator-variant-outline"
          label={t('estimate.create')}
          onPress={sheet.open}
        />
      )}
      {sheet.isOpen && <NewEstimateSheet order={order} onClose={sheet.close} />}
    </>
  );
}
