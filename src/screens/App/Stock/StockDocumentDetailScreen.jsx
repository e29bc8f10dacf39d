import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Amount,
  Button,
  CardList,
  Column,
  LineRow,
  ObsoleteDraftNotice,
  QueryBoundary,
  Screen,
  Section,
  Text,
} from '../../../components';
import { OFFICE_ROLES } from '../../../constants/roles';
import {
  useDeleteStockDocument,
  usePostStockDocument,
  useStockDocument,
} from '../../../hooks/stock/useStockDocuments';
import { getStockDraftKey } from '../../../hooks/stock/useStockDraft';
import { confirmDeletion, showError, showSnackbar } from '../../../stores/feedbackStore';
import { useHasRole } from '../../../stores/sessionStore';
import { formatUnitQuantity } from '../../../utils/stock';
import { joinDetails } from '../../../utils/text';
import { confirmUnpricedLines } from './confirmUnpricedLines';
import { describeLine } from './describeLine';
import DocumentSummary from './Detail/DocumentSummary';
import PayableAction from './Detail/PayableAction';
import PostingRefusal from './PostingRefusal';

function DocumentLineRow({ line, type, isDraft }) {
  const navigation = useNavigation();
  return (
    <LineRow
      title={line.name}
      {...describeLine(line, type, isDraft ? line.availableQty : undefined)}
      onPress={() => navigation.navigate('ProductDetail', { productId: line.productId })}
    >
      <Column align="flex-end">
        <Text variant="bodyStrong">{formatUnitQuantity(line.qty, line.unit)}</Text>
        {line.value && <Amount value={line.value} variant="caption" color="textSecondary" />}
      </Column>
    </LineRow>
  );
}

function DocumentDetail({ document }) {
  const { t } = useTranslation('stock');
  const navigation = useNavigation();
  const isOffice = useHasRole(OFFICE_ROLES);
  const { id, type, number, orderId, lines } = document;
  const posting = usePostStockDocument(id);
  const deletion = useDeleteStockDocument(id);
  const isDraft = document.status === 'draft';
  const canPost = isDraft && isOffice;

  function openEditor() {
    posting.reset();
    navigation.navigate('StockDocumentEditor', { stockDocumentId: id });
  }

  function postDocument(confirmedLevels) {
    posting.mutate(confirmedLevels, {
      onSuccess: (postedDocument) => showSnackbar(t('posted', { number: postedDocument.number })),
    });
  }

  // The prices on an order's return cannot be edited.
  async function confirmAndPostDocument() {
    if (orderId || (await confirmUnpricedLines(document))) postDocument();
    else openEditor();
  }

  async function deleteDraft() {
    const isConfirmed = await confirmDeletion({ title: t('deleteTitle') });
    if (!isConfirmed) return;
    deletion.mutate(undefined, {
      onSuccess() {
        showSnackbar(t('draftDeleted'));
        navigation.goBack();
      },
      onError: showError,
    });
  }

  return (
    <Screen
      title={number ?? t('statuses.draft')}
      subtitle={joinDetails(t(`types.${type}`), t('itemCount', { count: lines.length }))}
      actions={[
        canPost &&
          !orderId && { icon: 'pencil-outline', label: t('editDraft'), onPress: openEditor },
      ]}
      menuActions={[
        canPost &&
          !(orderId && type === 'WZ') && {
            icon: 'trash-can-outline',
            tone: 'red',
            label: t('deleteDraft'),
            needsConnection: true,
            onPress: deleteDraft,
          },
      ]}
    >
      <CardList
        list={{ items: lines }}
        header={
          <>
            {!isDraft && (
              <ObsoleteDraftNotice
                draftKey={getStockDraftKey(document)}
                text={t('sync:unrestored.posted')}
              />
            )}
            <DocumentSummary document={document} />
            <Section title={t('items')} />
          </>
        }
        renderItem={(line) => <DocumentLineRow line={line} type={type} isDraft={isDraft} />}
        emptyState={{ icon: 'package-variant', title: t('lines.emptyTitle') }}
      />
      {canPost && (
        <ActionBar>
          <PostingRefusal
            mutation={posting}
            onConfirm={postDocument}
            onEdit={orderId ? undefined : openEditor}
          />
          <Button
            needsConnection
            icon="check"
            label={t('post')}
            isLoading={posting.isPending}
            onPress={confirmAndPostDocument}
          />
        </ActionBar>
      )}
      {isOffice && !isDraft && document.supplierId && <PayableAction stockDocumentId={id} />}
    </Screen>
  );
}

export default function StockDocumentDetailScreen({ route }) {
  const { t } = useTranslation('stock');
  const query = useStockDocument(route.params.stockDocumentId);
  return (
    <QueryBoundary query={query} screenTitle={t('documents.document')}>
      {(document) => <DocumentDetail key={document.id} document={document} />}
    </QueryBoundary>
  );
}
