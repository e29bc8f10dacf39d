import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { OFFICE_ROLES } from '../../../constants/roles';
import { useHasRole } from '../../../stores/sessionStore';
import { listTransferOptions } from '../../../utils/stock';
import Button from '../../atoms/Button';
import BottomSheet from '../../molecules/BottomSheet';
import Notice from '../../molecules/Notice';
import ShortageList from './ShortageList';

const MAX_TRANSFER_OPTION_COUNT = 2;

/** Explains the `details` of an `insufficient_stock` refusal, and offers the office a transfer. */
export default function ShortageSheet({ details, hasDraft, onEdit, onClose }) {
  const { t } = useTranslation('stock');
  const navigation = useNavigation();
  const canTransfer = useHasRole(OFFICE_ROLES);
  const transferOptions = canTransfer ? listTransferOptions(details.items) : [];

  function startTransfer({ warehouseId, lines }) {
    onClose();
    navigation.push('StockDocumentEditor', {
      type: 'MM',
      warehouseId,
      targetWarehouseId: details.warehouseId,
      lines,
    });
  }

  const footer = (
    <>
      {transferOptions.slice(0, MAX_TRANSFER_OPTION_COUNT).map((option, index) => (
        <Button
          key={option.warehouseId}
          variant={index === 0 ? 'primary' : 'tonal'}
          icon="swap-horizontal"
          label={t('shortage.transfer', { warehouseName: option.warehouseName })}
          onPress={() => startTransfer(option)}
        />
      ))}
      <Button
        variant="outlined"
        label={t(onEdit ? 'shortage.edit' : 'shortage.dismiss')}
        onPress={onEdit ?? onClose}
      />
    </>
  );

  return (
    <BottomSheet
      icon="package-variant-closed-remove"
      tone="red"
      title={t('shortage.title')}
      subtitle={t(hasDraft ? 'notPostedDraftSaved' : 'notPosted')}
      footer={footer}
      onClose={onClose}
    >
      <ShortageList shortages={details.items} />
      {!canTransfer && <Notice text={t('shortage.askOffice')} />}
    </BottomSheet>
  );
}
