import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  BottomSheet,
  Button,
  Card,
  ErrorNotice,
  LineRow,
  Notice,
  ShortageSheet,
  Text,
} from '../../../components';
import { getFieldErrorMessage } from '../../../utils/errorMessages';
import { formatQuantity } from '../../../utils/formatNumbers';
import { formatSignedQuantity } from '../../../utils/stock';

function StaleCountSheet({ items, onConfirm, onEdit, onClose }) {
  const { t } = useTranslation('stock');
  const confirmedLevels = items.map(({ productId, currentQty }) => ({
    productId,
    qty: currentQty,
  }));
  return (
    <BottomSheet
      icon="alert-outline"
      tone="amber"
      title={t('staleCount.title')}
      subtitle={t('notPostedDraftSaved')}
      footer={
        <>
          <Button label={t('staleCount.recount')} onPress={onEdit} />
          <Button
            needsConnection
            variant="outlined"
            label={t('staleCount.confirm')}
            onPress={() => onConfirm(confirmedLevels)}
          />
        </>
      }
      onClose={onClose}
    >
      <Card isList>
        {items.map(({ productId, name, countedQty, bookQty, currentQty }) => (
          <LineRow
            key={productId}
            title={name}
            subtitle={t('staleCount.item', {
              countedQty: formatQuantity(countedQty),
              bookQty: formatQuantity(bookQty),
              currentQty: formatQuantity(currentQty),
            })}
          >
            <Badge tone="amber" label={formatSignedQuantity(Big(countedQty).minus(currentQty))} />
          </LineRow>
        ))}
      </Card>
      <Text variant="caption" color="textSecondary">
        {t('staleCount.explanation')}
      </Text>
    </BottomSheet>
  );
}

/** Explains why `mutation` did not save or post a document, and offers the next step. */
export default function PostingRefusal({ mutation: { error, reset }, onConfirm, onEdit }) {
  if (error?.code === 'insufficient_stock') {
    return <ShortageSheet hasDraft details={error.details} onEdit={onEdit} onClose={reset} />;
  }
  if (error?.code === 'stock_changed_since_count') {
    return (
      <StaleCountSheet
        items={error.details.items}
        onConfirm={onConfirm}
        onEdit={onEdit}
        onClose={reset}
      />
    );
  }
  const fieldError = error?.details?.fields?.[0];
  if (fieldError) {
    return (
      <Notice tone="red" icon="alert-circle-outline" text={getFieldErrorMessage(fieldError.code)} />
    );
  }
  return <ErrorNotice error={error} />;
}
