import union from 'lodash/union';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OFFICE_ROLES } from '../../../constants/roles';
import { useHasRole } from '../../../stores/sessionStore';
import Overlay from '../../molecules/Overlay';
import NewPartSheet from '../stock/NewPartSheet';
import RecordScanner from './RecordScanner';
import ScanResult from './ScanResult';

/**
 * Continuous scanning over an order or a document with `lines`. Each scan calls `onAdd(product)`.
 * For an unknown code the office can create the part, and `onFreeText` offers a line without one.
 */
export default function LineScanner({
  kinds,
  lines,
  getSubtitle,
  renderStepper,
  isUnderOverlay,
  onAdd,
  onFreeText,
  onClose,
}) {
  const { t } = useTranslation('scanner');
  const canCreate = useHasRole(OFFICE_ROLES);
  // The most recently scanned product is first.
  const [productIds, setProductIds] = useState([]);
  const [newBarcode, setNewBarcode] = useState(null);
  const scannedLines = productIds.map((id) => lines.find(({ productId }) => productId === id));
  const [lastLine] = scannedLines;
  const count = scannedLines.filter(Boolean).length;

  async function addProduct(product) {
    await onAdd(product);
    setProductIds((ids) => union([product.id], ids));
  }

  return (
    <>
      <Overlay label={t('scanParts')} onClose={onClose}>
        <RecordScanner
          isContinuous
          kinds={kinds}
          title={t('scanParts')}
          doneLabel={count > 0 ? t('done', { count }) : t('actions.done')}
          notFoundTitle={t('notFound.product')}
          createActions={[
            canCreate && { label: t('catalog:new'), onPress: setNewBarcode },
            onFreeText && { label: t('catalog:customItem'), onPress: onFreeText },
          ]}
          isUnderOverlay={isUnderOverlay || Boolean(newBarcode)}
          onMatch={({ record }) => addProduct(record)}
          onClose={onClose}
        >
          {lastLine && (
            <ScanResult title={lastLine.name} subtitle={getSubtitle(lastLine)}>
              {renderStepper(lastLine)}
            </ScanResult>
          )}
        </RecordScanner>
      </Overlay>
      {newBarcode && (
        <NewPartSheet
          isOverScanner
          initialValues={{ barcode: newBarcode }}
          onCreate={addProduct}
          onClose={() => setNewBarcode(null)}
        />
      )}
    </>
  );
}
