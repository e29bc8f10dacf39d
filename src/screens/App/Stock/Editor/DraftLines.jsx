import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardList,
  ErrorNotice,
  LineRow,
  LineScanner,
  LineStepper,
  NewPartSheet,
  ProductPicker,
  Section,
} from '../../../../components';
import { useDisclosure } from '../../../../hooks/common/useDisclosure';
import { useRefreshScreen } from '../../../../hooks/common/useRefresh';
import { useWarehouseStock } from '../../../../hooks/stock/useStockLevels';
import { showError } from '../../../../stores/feedbackStore';
import { getAvailableQuantity } from '../../../../utils/stock';
import { getProductLine } from '../../../../utils/stockDrafts';
import { describeLine } from '../describeLine';
import DraftLineSheet from './DraftLineSheet';

const DraftLineRow = memo(function DraftLineRow({ line, type, availableQty, onEdit, onStep }) {
  const { t } = useTranslation('stock');
  const subtitleProps =
    type === 'PZ' && !line.unitCost
      ? { subtitle: t('lines.enterCost'), subtitleColor: 'primary' }
      : describeLine(line, type, availableQty);
  return (
    <LineRow title={line.name} {...subtitleProps} onPress={() => onEdit(line)}>
      <LineStepper line={line} allowsZero={type === 'INW'} onStep={onStep} />
    </LineRow>
  );
});

/** The lines of `draft` below `children`, with the picker, scanner and sheet that change them. */
export default function DraftLines({ draft: { type, warehouseId, lines }, actions, children }) {
  const { t } = useTranslation('stock');
  const refreshScreen = useRefreshScreen();
  const { data: stock, error } = useWarehouseStock(warehouseId);
  const picker = useDisclosure();
  const scanner = useDisclosure();
  const [editedLine, setEditedLine] = useState(null);
  const [newPartValues, setNewPartValues] = useState(null);
  // A count is stored with the level at that moment, so it needs the levels.
  const canAdd = type !== 'INW' || Boolean(stock);
  const getAvailableQty = (line) => getAvailableQuantity(stock, line.productId);
  const getLine = async (product) => getProductLine(lines, product, stock);
  const editProductLine = (product) => getLine(product).then(setEditedLine, showError);

  const header = (
    <>
      {children}
      {!canAdd && <ErrorNotice error={error} onRetry={refreshScreen} />}
      <Button
        variant="tonal"
        icon="barcode-scan"
        label={t('scanner:scanParts')}
        disabled={!canAdd}
        onPress={scanner.open}
      />
      <Section
        title={t('items')}
        action={canAdd && { icon: 'plus', label: t('lines.add'), onPress: picker.open }}
      />
    </>
  );

  return (
    <>
      <CardList
        list={{ items: lines }}
        header={header}
        renderItem={(line) => (
          <DraftLineRow
            line={line}
            type={type}
            availableQty={getAvailableQty(line)}
            onEdit={setEditedLine}
            onStep={actions.stepLine}
          />
        )}
        emptyState={{
          icon: 'package-variant',
          title: t('lines.emptyTitle'),
          message: t(type === 'INW' ? 'lines.emptyCountMessage' : 'lines.emptyMessage'),
        }}
      />
      {picker.isOpen && (
        <ProductPicker
          kind="part"
          freeTextLabel={t('catalog:new')}
          onSelect={editProductLine}
          onFreeText={(name) => setNewPartValues({ name })}
          onClose={picker.close}
        />
      )}
      {newPartValues && (
        <NewPartSheet
          initialValues={newPartValues}
          onCreate={editProductLine}
          onClose={() => setNewPartValues(null)}
        />
      )}
      {scanner.isOpen && (
        <LineScanner
          kinds={['part']}
          lines={lines}
          getSubtitle={(line) => describeLine(line, type, getAvailableQty(line)).subtitle}
          renderStepper={(line) => (
            <LineStepper line={line} allowsZero={type === 'INW'} onStep={actions.stepLine} />
          )}
          onAdd={async (product) => actions.stepLine(await getLine(product), 1)}
          onClose={scanner.close}
        />
      )}
      {editedLine && (
        <DraftLineSheet
          line={editedLine}
          type={type}
          availableQty={getAvailableQty(editedLine)}
          onSubmit={actions.upsertLine}
          onRemove={lines.includes(editedLine) ? actions.removeLine : undefined}
          onClose={() => setEditedLine(null)}
        />
      )}
    </>
  );
}
