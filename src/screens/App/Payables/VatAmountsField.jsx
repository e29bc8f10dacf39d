import Big from 'big.js';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, IconButton, Notice, Row } from '../../../components';
import { VAT_RATES } from '../../../constants/pricing';
import { FIELD_LABEL_MARGIN, spacing } from '../../../themes';
import { formatMoney, formatVatRate } from '../../../utils/formatNumbers';
import { parseDecimal } from '../../../utils/money';
import { calculateVatAmount, sumVatAmounts } from '../../../utils/payables';
import { isGrossConsistent } from '../../../validation/payables';
import { formatVatAmountInput } from './payableFormValues';
import SignedAmountField from './SignedAmountField';

/** Edits the form's `vatAmounts`. A new rate starts with the unallocated part of the gross. */
export default function VatAmountsField() {
  const { t } = useTranslation('payments');
  const { values, setFieldValue } = useFormikContext();
  const { vatAmounts } = values;
  const total = sumVatAmounts(vatAmounts);
  const unallocatedGross = Big(parseDecimal(values.gross) ?? 0).minus(total);
  const unusedRates = VAT_RATES.filter(
    (rate) => !vatAmounts.some(({ vatRate }) => vatRate === rate),
  );

  function addRate(vatRate) {
    const amount = calculateVatAmount(vatRate, unallocatedGross, 'gross');
    setFieldValue('vatAmounts', [...vatAmounts, formatVatAmountInput(amount)]);
  }

  function removeRate(vatRate) {
    setFieldValue(
      'vatAmounts',
      vatAmounts.filter((amount) => amount.vatRate !== vatRate),
    );
  }

  function changeNet(index, net) {
    const amount = calculateVatAmount(vatAmounts[index].vatRate, parseDecimal(net) ?? 0, 'net');
    setFieldValue(`vatAmounts.${index}`, { ...formatVatAmountInput(amount), net });
  }

  function renderAmount({ vatRate }, index) {
    const rate = formatVatRate(vatRate);
    return (
      <Row key={vatRate} align="flex-start">
        <SignedAmountField
          fill
          name={`vatAmounts.${index}.net`}
          label={t('vat.net', { rate })}
          onChangeText={(net) => changeNet(index, net)}
        />
        <SignedAmountField fill name={`vatAmounts.${index}.vat`} label={t('vat.vat', { rate })} />
        <View style={styles.removeButton}>
          <IconButton
            icon="trash-can-outline"
            size={20}
            color="textSecondary"
            label={t('vat.removeRate', { rate })}
            onPress={() => removeRate(vatRate)}
          />
        </View>
      </Row>
    );
  }

  return (
    <>
      {vatAmounts.map(renderAmount)}
      <ChipRow isInset>
        {unusedRates.map((vatRate) => (
          <Chip
            key={vatRate}
            icon="plus"
            label={formatVatRate(vatRate)}
            onPress={() => addRate(vatRate)}
          />
        ))}
      </ChipRow>
      {!isGrossConsistent(values) && (
        <Notice
          tone="amber"
          text={t('vat.mismatch', {
            total: formatMoney(total),
            difference: formatMoney(unallocatedGross.abs()),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginTop: FIELD_LABEL_MARGIN + spacing.xs, marginHorizontal: -spacing.sm },
});
