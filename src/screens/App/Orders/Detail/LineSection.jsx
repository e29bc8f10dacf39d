import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Amount,
  Card,
  EmptyCard,
  LineRow,
  PricedLineSheet,
  QuantityStepper,
  Section,
} from '../../../../components';
import { useDisclosure } from '../../../../hooks/common/useDisclosure';
import { useOrderWrites } from '../../../../hooks/orders/useOrderWrites';
import { showError } from '../../../../stores/feedbackStore';
import { formatMoney, formatQuantity, formatVatRate } from '../../../../utils/formatNumbers';
import { canEditLines } from '../../../../utils/orders';
import { joinDetails } from '../../../../utils/text';

/** The order's lines of one `kind`: "labour" or "part". */
export default function LineSection({ order, kind }) {
  const { t } = useTranslation('orders');
  const { createLine, updateLine, deleteLine } = useOrderWrites(order);
  const newLineSheet = useDisclosure();
  const [editedLine, setEditedLine] = useState(null);
  const lines = order.lines.filter((line) => line.kind === kind);
  const isEditable = canEditLines(order);

  function renderLine(line) {
    const priceText = joinDetails(
      formatMoney(line.unitNet ?? line.unitGross),
      `VAT ${formatVatRate(line.vatRate)}`,
    );
    if (!isEditable) {
      return (
        <LineRow
          key={line.id}
          title={line.name}
          subtitle={`${formatQuantity(line.qty)} ${line.unit} × ${priceText}`}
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
        subtitle={priceText}
        syncState={line.syncState}
        onPress={() => setEditedLine(line)}
      >
        <QuantityStepper
          name={line.name}
          value={line.qty}
          onChange={(qty) => updateLine(line, { qty }).catch(showError)}
          onRemove={() => deleteLine(line).catch(showError)}
        />
      </LineRow>
    );
  }

  return (
    <Section
      title={t(`lines.${kind}.title`)}
      action={
        isEditable && { icon: 'plus', label: t(`lines.${kind}.add`), onPress: newLineSheet.open }
      }
    >
      {lines.length > 0 ? (
        <Card isList>{lines.map(renderLine)}</Card>
      ) : (
        <EmptyCard message={t(`lines.${kind}.empty`)} />
      )}
      {newLineSheet.isOpen && (
        <PricedLineSheet
          title={t(`lines.${kind}.add`)}
          submitLabel={t('lines.addToOrder')}
          priceMode={order.priceMode}
          onSubmit={(values) => createLine({ ...values, kind })}
          onClose={newLineSheet.close}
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
    </Section>
  );
}
