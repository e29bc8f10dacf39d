import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  ListRow,
  QueryBoundary,
  Screen,
  ScrollContent,
  Section,
  Text,
} from '../../../components';
import { OFFICE_ROLES } from '../../../constants/roles';
import { STOCK_DOCUMENT_ICONS } from '../../../constants/stock';
import { useOfflineProduct, useSaveProduct } from '../../../hooks/catalog/useProducts';
import { useArchiveAction } from '../../../hooks/common/useArchive';
import { useStockLevelList, useStockMovementList } from '../../../hooks/stock/useStockLevels';
import { useHasRole } from '../../../stores/sessionStore';
import { formatRelativeDate } from '../../../utils/dates';
import { formatSignedQuantity } from '../../../utils/stock';
import { joinDetails } from '../../../utils/text';
import ProductSummary from './ProductSummary';

function MovementRow({ movement }) {
  const navigation = useNavigation();
  const { date, warehouseName, referenceNumber, documentId } = movement;
  return (
    <ListRow
      {...STOCK_DOCUMENT_ICONS[movement.documentType]}
      title={movement.documentNumber}
      subtitle={joinDetails(formatRelativeDate(date), warehouseName, referenceNumber)}
      trailing={<Text variant="bodyStrong">{formatSignedQuantity(movement.qty)}</Text>}
      onPress={() => navigation.navigate('StockDocumentDetail', { stockDocumentId: documentId })}
    />
  );
}

function PartContent({ product }) {
  const { t } = useTranslation('catalog');
  const levelList = useStockLevelList({ productId: product.id });
  return (
    <CardList
      list={useStockMovementList(product.id)}
      header={
        <>
          <ProductSummary product={product} levelList={levelList} />
          <Section title={t('movements')} />
        </>
      }
      renderItem={(movement) => <MovementRow movement={movement} />}
      emptyState={{
        icon: 'swap-horizontal',
        title: t('noMovementsTitle'),
        message: t('noMovementsMessage'),
      }}
    />
  );
}

function ProductCard({ product }) {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();
  const canEdit = useHasRole(OFFICE_ROLES);
  const archiveAction = useArchiveAction(product, useSaveProduct(product));
  return (
    <Screen
      title={product.name}
      subtitle={joinDetails(product.isArchived && t('archive.title'), t(`kinds.${product.kind}`))}
      actions={[
        canEdit && {
          icon: 'pencil-outline',
          label: t('edit'),
          onPress: () => navigation.navigate('ProductEditor', { productId: product.id }),
        },
      ]}
      menuActions={[canEdit && { ...archiveAction, needsConnection: true }]}
    >
      {product.kind === 'part' ? (
        <PartContent product={product} />
      ) : (
        <ScrollContent isRefreshable>
          <ProductSummary product={product} />
        </ScrollContent>
      )}
    </Screen>
  );
}

export default function ProductDetailScreen({ route }) {
  const { t } = useTranslation('catalog');
  return (
    <QueryBoundary query={useOfflineProduct(route.params.productId)} screenTitle={t('product')}>
      {(product) => <ProductCard key={product.id} product={product} />}
    </QueryBoundary>
  );
}
