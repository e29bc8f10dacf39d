import { useTranslation } from 'react-i18next';

import { PRODUCT_KIND_ICONS } from '../../../constants/stock';
import Amount from '../../atoms/Amount';
import Column from '../../atoms/Column';
import Text from '../../atoms/Text';
import ListRow from '../../molecules/ListRow';

export default function ProductRow({ product, subtitle = product.sku, onPress }) {
  const { t } = useTranslation('catalog');
  return (
    <ListRow
      icon={PRODUCT_KIND_ICONS[product.kind]}
      title={product.name}
      subtitle={subtitle}
      trailing={
        <Column align="flex-end">
          <Amount value={product.priceNet} variant="bodyStrong" />
          <Text variant="small" color="textSecondary">
            {t('netPerUnit', { unit: product.unit })}
          </Text>
        </Column>
      }
      onPress={onPress}
    />
  );
}
