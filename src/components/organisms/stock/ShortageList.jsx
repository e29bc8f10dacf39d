import { useTranslation } from 'react-i18next';

import { formatQuantity } from '../../../utils/formatNumbers';
import { getShortQuantity } from '../../../utils/stock';
import { joinDetails } from '../../../utils/text';
import Badge from '../../atoms/Badge';
import Card from '../../atoms/Card';
import LineRow from '../../molecules/LineRow';

/** Each short item, with the other warehouses that have it. */
export default function ShortageList({ shortages }) {
  const { t } = useTranslation('stock');

  function describeShortage({ requiredQty, availableQty, unit, otherWarehouses }) {
    return joinDetails(
      t('shortage.required', { qty: formatQuantity(requiredQty) }),
      t('shortage.available', { qty: formatQuantity(availableQty) }),
      ...otherWarehouses.map(({ qty, warehouseName }) =>
        t('shortage.elsewhere', { qty: formatQuantity(qty), unit, warehouseName }),
      ),
    );
  }

  return (
    <Card isList>
      {shortages.map((shortage) => (
        <LineRow
          key={shortage.productId}
          title={shortage.name}
          subtitle={describeShortage(shortage)}
        >
          <Badge
            tone="red"
            label={t('shortage.short', { qty: formatQuantity(getShortQuantity(shortage)) })}
          />
        </LineRow>
      ))}
    </Card>
  );
}
