import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Card,
  DeviceRow,
  EmptyCard,
  ListRow,
  Notice,
  ScrollContent,
  Section,
} from '../../../components';
import { countDaysUntil } from '../../../utils/dates';
import ContractTerms from './ContractTerms';
import CounterPriceRow from './CounterPriceRow';

const EXPIRY_WARNING_DAY_COUNT = 30;

function ExpiryNotice({ contract: { status, end } }) {
  const { t } = useTranslation('contracts');
  if (status !== 'active' || !end) return null;
  const dayCount = countDaysUntil(end);
  if (dayCount > EXPIRY_WARNING_DAY_COUNT) return null;
  const text = dayCount > 0 ? t('endsInDays', { count: dayCount }) : t('endsToday');
  return <Notice tone="amber" icon="calendar-alert" text={text} />;
}

export default function TermsTab({ contract }) {
  const { t } = useTranslation('contracts');
  const navigation = useNavigation();
  const { customerId, devices, counterPrices } = contract;
  return (
    <ScrollContent isRefreshable>
      <ExpiryNotice contract={contract} />
      <ContractTerms contract={contract} />
      <Card isList>
        <ListRow
          icon="card-account-details-outline"
          title={contract.customerName}
          subtitle={t('customers:customer')}
          onPress={() => navigation.navigate('CustomerDetail', { customerId })}
        />
      </Card>
      <Section title={t('fields.devices')}>
        {devices.length > 0 ? (
          <Card isList>
            {devices.map((device) => (
              <DeviceRow key={device.id} device={device} />
            ))}
          </Card>
        ) : (
          <EmptyCard message={t('coversAllDevices')} />
        )}
      </Section>
      {counterPrices?.length > 0 && (
        <Section title={t('prices.title')}>
          <Card isList>
            {counterPrices.map((price) => (
              <CounterPriceRow
                key={price.counterId}
                price={price}
                onPress={() => navigation.navigate('DeviceDetail', { deviceId: price.deviceId })}
              />
            ))}
          </Card>
        </Section>
      )}
    </ScrollContent>
  );
}
