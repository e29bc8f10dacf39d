import { ListRow } from '../../../components';
import { COUNTER_ICON } from '../../../constants/counters';
import { formatCounterPrice } from '../../../utils/contracts';
import { joinDetails } from '../../../utils/text';

export default function CounterPriceRow({ price, tone, onPress }) {
  return (
    <ListRow
      icon={COUNTER_ICON}
      tone={tone}
      title={price.counterName}
      subtitle={`${formatCounterPrice(price)}\n${joinDetails(price.deviceName, price.deviceSerial)}`}
      onPress={onPress}
    />
  );
}
