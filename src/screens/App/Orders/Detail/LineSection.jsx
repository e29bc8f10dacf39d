import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Amount,
  Button,
  Card,
  EmptyCard,
  LineRow,
  LineScanner,
  LineStepper,
  PricedLineSheet,
  ProductPicker,
  Section,
} from '../../../../components';
import { PRODUCT_KINDS } from '../../../../constants/stock';
import { useDisclosure } from '../../../../hooks/common/useDisclosure';
import { useLineQuantities } from '../../../../hooks/orders/useLineQuantities';
import { useOrderWrites } from '../../../../hooks/orders/useOrderWrites';
import { useTechnicianStock } from '../../../../hooks/stock/useStockLevels';
import { showError } from '../../../../stores/feedbackStore';
import { formatMoney, formatQuantity, formatVatRate } from '../../../../utils/formatNumbers';
import { getUnitPrice } from '../../../../utils/money';
import { canEditLines } from '../../../../utils/orders';
import { getAvailableQuantity, getUnissuedQuantity, isStockedLine } from '../../../../utils/stock';
import { joinDetails } from '../../../../utils/text';

function describePrice(line, detail = `VAT ${formatVatRate(line.vatRate)}`) {
  return joinDetails(formatMoney(getUnitPrice(line)), detail);
}

/** The order's lines of one `kind`: "labour" or "part". */
export default function LineSection({ order, kind }) {
  const { t } = useTranslation('orders');
  const { createLine, updateLine, deleteLine } = useOrderWrites(order);
  const { stepLine, addProduct } = useLineQuantities(order);
  const stock = useTechnicianStock(order.technicianId);
  const picker = useDisclosure();
  const scanner = useDisclosure();
  const [customLine, setCustomLine] = useState(null);
  const [editedLine, setEditedLine] = useState(null);
  const lines = order.lines.filter((line) => line.kind === kind);
  const isEditable = canEditLines(order);

  function describeStock(productId, unit) {
    const qty = formatQuantity(getAvailableQuantity(stock, productId));
    return t('stock:order.available', { qty, unit, warehouseName: stock.warehouseName });
  }

  function getSubtitleProps(line) {
    if (!stock || !isStockedLine(line)) return { subtitle: describePrice(line) };
    const unissuedQty = getUnissuedQuantity(line);
    if (unissuedQty.lte(0)) return { subtitle: describePrice(line, t('stock:order.issued')) };
    return {
      subtitle: describePrice(line, describeStock(line.productId, line.unit)),
      subtitleColor: unissuedQty.gt(getAvailableQuantity(stock, line.productId))
        ? 'red'
        : undefined,
    };
  }

  function renderStepper(line) {
    return (
      <LineStepper line={line} onStep={(_line, delta) => stepLine(line, delta).catch(showError)} />
    );
  }

  function renderLine(line) {
    if (!isEditable) {
      return (
        <LineRow
          key={line.id}
          title={line.name}
          subtitle={`${formatQuantity(line.qty)} ${line.unit} × ${describePrice(line)}`}
          syncState={line.syncState}
        >
          <Amount value={line[order.priceMode]} />
        </LineRow>
      );
    }
    return (
      <LineRow
        key={line.id}
        title={line.name}
        {...getSubtitleProps(line)}
        syncState={line.syncState}
        onPress={() => setEditedLine(line)}
      >
        {renderStepper(line)}
      </LineRow>
    );
  }

  return (
    <>
      <Section
        title={t(`lines.${kind}.title`)}
        action={isEditable && { icon: 'plus', label: t(`lines.${kind}.add`), onPress: picker.open }}
      >
        {lines.length > 0 ? (
          <Card isList>{lines.map(renderLine)}</Card>
        ) : (
          <EmptyCard message={t(`lines.${kind}.empty`)} />
        )}
      </Section>
      {isEditable && kind === 'part' && (
        <Button
          variant="tonal"
          icon="barcode-scan"
          label={t('scanner:scanParts')}
          onPress={scanner.open}
        />
      )}
      {picker.isOpen && (
        <ProductPicker
          kind={kind}
          getSubtitle={({ id, sku, unit }) =>
            joinDetails(sku, kind === 'part' && stock && describeStock(id, unit))
          }
          onSelect={(product) => addProduct(product).catch(showError)}
          onFreeText={(name) => setCustomLine({ name })}
          onClose={picker.close}
        />
      )}
      {scanner.isOpen && (
        <LineScanner
          kinds={PRODUCT_KINDS}
          lines={order.lines}
          getSubtitle={(line) => getSubtitleProps(line).subtitle}
          renderStepper={renderStepper}
          isUnderOverlay={Boolean(customLine)}
          onAdd={addProduct}
          onFreeText={(name) => setCustomLine({ name })}
          onClose={scanner.close}
        />
      )}
      {customLine && (
        <PricedLineSheet
          title={t(`lines.${kind}.add`)}
          submitLabel={t('lines.addToOrder')}
          line={customLine}
          priceMode={order.priceMode}
          onSubmit={(values) => createLine({ ...values, kind })}
          onClose={() => setCustomLine(null)}
        />
      )}
      {editedLine && (
        <PricedLineSheet
          title={t('pricing.editLine')}
          line={editedLine}
          priceMode={order.priceMode}
          onSubmit={(_values, changes) => updateLine(editedLine, changes)}
          onRemove={() => deleteLine(editedLine).catch(showError)}
          onClose={() => setEditedLine(null)}
        />
      )}
    </>
  );
}
