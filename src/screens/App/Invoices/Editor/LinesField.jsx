import Big from 'big.js';
import { randomUUID } from 'expo-crypto';
import { useFormikContext } from 'formik';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  EmptyCard,
  FieldMessage,
  PricedLineSheet,
  ProductPicker,
  Section,
  useFormField,
} from '../../../../components';
import { MAX_INVOICE_LINE_COUNT } from '../../../../constants/invoices';
import { useDisclosure } from '../../../../hooks/common/useDisclosure';
import { useCompany } from '../../../../stores/sessionStore';
import { buildProductLine } from '../../../../utils/products';
import { correctedLineSchema } from '../../../../validation/invoices';
import EditableLineRow from './EditableLineRow';
import { buildFormLine } from './invoiceFormValues';

/** Returns the lines that replace `line`: none at 0, unless a correction starts from it. */
function addQuantity(line, delta) {
  const qty = Big(line.qty).plus(delta);
  if (qty.gt(0)) return [{ ...line, qty: qty.toFixed() }];
  return line.before ? [{ ...line, qty: '0' }] : [];
}

/** The form's `lines`. `children` are further rows of their card. */
export default function LinesField({ priceMode, children }) {
  const { t } = useTranslation('invoices');
  const { value: lines, setValue: setLines, errorText } = useFormField('lines');
  const { setValues } = useFormikContext();
  const company = useCompany();
  const productPicker = useDisclosure();
  const [newLine, setNewLine] = useState(null);
  const [editedLine, setEditedLine] = useState(null);

  const addLine = (line) => setLines([...lines, buildFormLine(line, randomUUID())]);
  const removeLine = ({ key }) => setLines(lines.filter((line) => line.key !== key));
  const updateLine = ({ key }, changes) =>
    setLines(lines.map((line) => (line.key === key ? { ...line, ...changes } : line)));

  // Rows get only stable callbacks, so a change to the form renders only the row that it concerns.
  const stepLine = useCallback(
    ({ key }, delta) =>
      setValues((values) => ({
        ...values,
        lines: values.lines.flatMap((line) => (line.key === key ? addQuantity(line, delta) : line)),
      })),
    [setValues],
  );

  const canAddLine = lines.length < MAX_INVOICE_LINE_COUNT;
  return (
    <Section
      title={t('lines.title')}
      action={canAddLine && { icon: 'plus', label: t('lines.add'), onPress: productPicker.open }}
    >
      {lines.length > 0 ? (
        <Card isList>
          {lines.map((line) => (
            <EditableLineRow key={line.key} line={line} onEdit={setEditedLine} onStep={stepLine} />
          ))}
          {children}
        </Card>
      ) : (
        <EmptyCard message={t('lines.empty')} />
      )}
      <FieldMessage errorText={errorText} />
      {productPicker.isOpen && (
        <ProductPicker
          onSelect={(product) => addLine(buildProductLine(product, priceMode, company))}
          onFreeText={(name) => setNewLine({ name })}
          onClose={productPicker.close}
        />
      )}
      {newLine && (
        <PricedLineSheet
          title={t('lines.new')}
          submitLabel={t('lines.add')}
          line={newLine}
          priceMode={priceMode}
          onSubmit={addLine}
          onClose={() => setNewLine(null)}
        />
      )}
      {editedLine && (
        <PricedLineSheet
          title={t('pricing.editLine')}
          line={editedLine}
          priceMode={priceMode}
          {...(editedLine.before
            ? { validationSchema: correctedLineSchema }
            : { onRemove: () => removeLine(editedLine) })}
          onSubmit={(values) => updateLine(editedLine, values)}
          onClose={() => setEditedLine(null)}
        />
      )}
    </Section>
  );
}
