import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyCard, FieldMessage, Section, useFormField } from '../../../components';
import { useCustomerDevices } from '../../../hooks/devices/useDevices';
import { isDeviceCovered } from '../../../utils/coverage';
import CounterPriceRow from './CounterPriceRow';
import CounterPriceSheet from './CounterPriceSheet';

export default function CounterPricesField({ customerId, coveredDevices }) {
  const { t } = useTranslation('contracts');
  const { value: prices, setValue, errorText } = useFormField('counterPrices');
  // `{ price, otherPrices }` while the sheet is open. A new price has no `price`.
  const [editedEntry, setEditedEntry] = useState(null);
  const customerDevices = useCustomerDevices(customerId);
  const devices = coveredDevices.length > 0 ? coveredDevices : customerDevices;
  if (devices.length === 0 && prices.length === 0) return null;

  function openSheet(price) {
    setEditedEntry({ price, otherPrices: prices.filter((item) => item !== price) });
  }

  function savePrice(savedPrice) {
    const { price } = editedEntry;
    return setValue(
      price ? prices.map((item) => (item === price ? savedPrice : item)) : [...prices, savedPrice],
    );
  }

  function removePrice() {
    setValue(editedEntry.otherPrices);
    setEditedEntry(null);
  }

  return (
    <Section
      isMinor
      title={t('prices.title')}
      action={{ icon: 'plus', label: t('prices.add'), onPress: openSheet }}
    >
      {prices.length > 0 ? (
        <Card isList>
          {prices.map((price) => (
            <CounterPriceRow
              key={`${price.deviceId} ${price.counterName}`}
              price={price}
              tone={isDeviceCovered(coveredDevices, price.deviceId) ? undefined : 'red'}
              onPress={() => openSheet(price)}
            />
          ))}
        </Card>
      ) : (
        <EmptyCard message={t('prices.emptyMessage')} />
      )}
      <FieldMessage errorText={errorText} />
      {editedEntry && (
        <CounterPriceSheet
          {...editedEntry}
          devices={devices}
          onSave={savePrice}
          onRemove={removePrice}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </Section>
  );
}
