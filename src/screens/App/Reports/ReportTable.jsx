import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Icon, Row, Text, Touchable } from '../../../components';
import { spacing, TOUCH_TARGET_SIZE } from '../../../themes';
import { formatAmount, formatQuantity } from '../../../utils/formatNumbers';

// The mean width of a character in a cell, in points.
const CHARACTER_WIDTH = 8;
// With less room for its label, a row shows its cells under the label.
const MIN_LABEL_WIDTH = 72;

/** The API sends a count as a number and an amount as a string. */
function formatCell(value) {
  return typeof value === 'number' ? formatQuantity(value) : formatAmount(value);
}

function TableRow({ label, details, cells, widths, variant = 'caption', color, onPress }) {
  const { fontScale } = useWindowDimensions();
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress} style={styles.row}>
      <Row wrap gap="md" justify="flex-end">
        <Row gap="none" style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
          <Text variant={onPress ? 'label' : variant} color={onPress ? 'primary' : color}>
            {label}
          </Text>
          {onPress && <Icon name="chevron-right" size={16} color="primary" />}
        </Row>
        <Row wrap gap="md" justify="flex-end" style={styles.cells}>
          {cells.map((text, index) => (
            <Text
              key={index}
              variant={variant}
              color={color}
              align="right"
              style={[styles.cell, { minWidth: widths[index] }]}
            >
              {text}
            </Text>
          ))}
        </Row>
      </Row>
      {Boolean(details) && (
        <Text variant="small" color="textSecondary">
          {details}
        </Text>
      )}
    </Container>
  );
}

/**
 * Shows the `fields` of each of `rows` and of `totals`. A row also has a `label`, and optional
 * `details` and `onPress`. Renders nothing without rows.
 */
export default function ReportTable({ title, fields, rows, totals }) {
  const { t } = useTranslation('reports');
  const { fontScale } = useWindowDimensions();
  if (rows.length === 0) return null;

  const buildRow = ({ label, details, onPress, ...record }) => ({
    label,
    details,
    onPress,
    cells: fields.map((field) => formatCell(record[field])),
  });
  const tableRows = [
    {
      label: title,
      cells: fields.map((field) => t(`fields.${field}`)),
      variant: 'label',
      color: 'textSecondary',
    },
    ...rows.map(buildRow),
    { ...buildRow({ label: t('pricing.total'), ...totals }), variant: 'label' },
  ];
  const widths = fields.map(
    (_field, index) =>
      Math.max(...tableRows.map(({ cells }) => cells[index].length)) * CHARACTER_WIDTH * fontScale,
  );

  return (
    <Card isList>
      {tableRows.map((row, index) => (
        <TableRow key={index} {...row} widths={widths} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  label: { flexGrow: 1 },
  cells: { maxWidth: '100%' },
  cell: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
