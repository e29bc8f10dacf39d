import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button } from '../../../../components';
import { usePayableList } from '../../../../hooks/payments/usePayables';

/** Opens the supplier's payable for a posted PZ, or offers to create it. */
export default function PayableAction({ stockDocumentId }) {
  const { t } = useTranslation('stock');
  const navigation = useNavigation();
  const { items, error } = usePayableList({ stockDocumentId });
  const payable = items?.[0];
  return (
    <ActionBar>
      {payable ? (
        <Button
          variant="tonal"
          icon="cash-clock"
          label={t('openPayable')}
          onPress={() => navigation.navigate('PayableDetail', { payableId: payable.id })}
        />
      ) : (
        <Button
          needsConnection
          icon="cash-plus"
          label={t('createPayable')}
          isLoading={!items && !error}
          onPress={() => navigation.navigate('PayableEditor', { stockDocumentId })}
        />
      )}
    </ActionBar>
  );
}
