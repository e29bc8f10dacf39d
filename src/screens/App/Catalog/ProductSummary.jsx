import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import {
  Card,
  DetailRow,
  EmptyCard,
  ErrorNotice,
  ListRow,
  Notice,
  Row,
  Section,
  Skeleton,
  StatTile,
  Text,
} from '../../../components';
import { formatMoney, formatVatRate } from '../../../utils/formatNumbers';
import { calculateGrossPrice } from '../../../utils/products';
import { formatUnitQuantity } from '../../../utils/stock';

function TotalStockTile({ product: { unit, minStock = 0 }, levels }) {
  const { t } = useTranslation('catalog');
  const totalQty = levels[0]?.totalQty ?? 0;
  const isLow = Big(totalQty).lt(minStock);
  return (
    <StatTile
      icon={isLow ? 'alert-outline' : 'warehouse'}
      tone={isLow ? 'amber' : 'primary'}
      label={t(isLow ? 'stock:low' : 'inStock')}
      value={formatUnitQuantity(totalQty, unit)}
      caption={Big(minStock).gt(0) && t('minimum', { qty: formatUnitQuantity(minStock, unit) })}
    />
  );
}

function WarehouseLevels({ levelList: { items, error, isIncomplete } }) {
  const { t } = useTranslation('catalog');
  if (!items) return error ? <ErrorNotice error={error} /> : <Skeleton rowCount={1} />;
  if (items.length === 0)
    return <EmptyCard message={t(isIncomplete ? 'notInOwnWarehouse' : 'noLevels')} />;
  return (
    <Card isList>
      {items.map(({ warehouseId, warehouseName, qty, unit }) => (
        <ListRow
          key={warehouseId}
          title={warehouseName}
          trailing={<Text variant="bodyStrong">{formatUnitQuantity(qty, unit)}</Text>}
        />
      ))}
    </Card>
  );
}

/** `levelList` is the product's stock by warehouse, which only a part has. */
export default function ProductSummary({ product, levelList }) {
  const { t } = useTranslation('catalog');
  return (
    <>
      <Row gap="md" align="stretch">
        <StatTile
          icon="tag-outline"
          tone="primary"
          label={t('pricing.unitNet')}
          value={formatMoney(product.priceNet)}
          caption={t('grossPrice', { price: formatMoney(calculateGrossPrice(product)) })}
        />
        {levelList?.items && !levelList.isIncomplete && (
          <TotalStockTile product={product} levels={levelList.items} />
        )}
      </Row>
      <Card>
        <Text variant="bodyStrong">{product.name}</Text>
        <DetailRow label={t('fields.sku')} value={product.sku} />
        <DetailRow label={t('fields.barcode')} value={product.barcode} />
        <DetailRow label={t('pricing.unit')} value={product.unit} />
        <DetailRow label={t('pricing.vatRate')} value={formatVatRate(product.vatRate)} />
        <DetailRow
          label={t('fields.costNet')}
          value={levelList && product.costNet && formatMoney(product.costNet)}
        />
        <DetailRow
          label={t('fields.gtuCode')}
          value={product.gtuCode && `GTU_${product.gtuCode}`}
        />
      </Card>
      {levelList && (
        <Section title={t('levels')}>
          <WarehouseLevels levelList={levelList} />
        </Section>
      )}
      {levelList?.isIncomplete && (
        <Notice tone="amber" icon="cloud-off-outline" text={t('states.onlyDownloaded')} />
      )}
    </>
  );
}
