import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Column,
  Notice,
  QueryBoundary,
  RestoredDraftNotice,
  Row,
  Screen,
} from '../../../components';
import { useDiscardGuard } from '../../../hooks/common/useDiscardGuard';
import { useStockDocument } from '../../../hooks/stock/useStockDocuments';
import { useStockDraft } from '../../../hooks/stock/useStockDraft';
import { useWarehouseList } from '../../../hooks/stock/useWarehouses';
import { useIsOffline } from '../../../stores/connectionStore';
import { showSnackbar } from '../../../stores/feedbackStore';
import { joinDetails } from '../../../utils/text';
import { confirmUnpricedLines } from './confirmUnpricedLines';
import DraftDetails from './Editor/DraftDetails';
import DraftLines from './Editor/DraftLines';
import PostingRefusal from './PostingRefusal';

/** After a successful submit it goes back, or with `opensDetail` shows the document. */
function DocumentEditor({ document, opensDetail }) {
  const { t } = useTranslation('stock');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const editor = useStockDraft(document);
  const { draft, isDirty, actions, submission, submitDocument, discardDraft } = editor;
  const isBusy = submission.isPending || submission.isSuccess;
  const isPosting = submission.variables?.isPosting;
  const lacksTarget = draft.type === 'MM' && !draft.targetWarehouseId;
  useDiscardGuard(isDirty && !submission.isSuccess, discardDraft);

  // Navigation waits for the render that turns the discard guard off.
  const leaveEditor = useEffectEvent(({ id, number }) => {
    showSnackbar(number ? t('posted', { number }) : t('draftSaved'));
    if (opensDetail) navigation.replace('StockDocumentDetail', { stockDocumentId: id });
    else navigation.goBack();
  });
  useEffect(() => {
    if (submission.data) leaveEditor(submission.data);
  }, [submission.data]);

  const postDraft = (confirmedLevels) => submitDocument({ isPosting: true, confirmedLevels });

  async function confirmAndPostDraft() {
    if (await confirmUnpricedLines(draft)) postDraft();
  }

  return (
    <Screen
      navigationIcon="close"
      title={t(`types.${draft.type}`)}
      subtitle={joinDetails(t('statuses.draft'), t('itemCount', { count: draft.lines.length }))}
    >
      <Column fill style={{ pointerEvents: isBusy ? 'none' : 'auto' }}>
        <DraftLines draft={draft} actions={actions}>
          <RestoredDraftNotice form={editor} />
          {lacksTarget && <Notice tone="amber" text={t('needsSecondWarehouse')} />}
          <DraftDetails draft={draft} onChange={actions.changeFields} />
        </DraftLines>
      </Column>
      <ActionBar>
        <PostingRefusal mutation={submission} onConfirm={postDraft} onEdit={submission.reset} />
        <Row align="stretch">
          {!isOffline && (
            <Button
              fill
              variant="outlined"
              label={t('saveDraft')}
              disabled={lacksTarget || (isBusy && isPosting)}
              isLoading={isBusy && !isPosting}
              onPress={() => submitDocument({ isPosting: false })}
            />
          )}
          <Button
            fill
            needsConnection
            icon="check"
            label={t('post')}
            disabled={lacksTarget || draft.lines.length === 0 || (isBusy && !isPosting)}
            isLoading={isBusy && isPosting}
            onPress={confirmAndPostDraft}
          />
        </Row>
      </ActionBar>
    </Screen>
  );
}

function SavedDocumentEditor({ stockDocumentId }) {
  const { t } = useTranslation('stock');
  return (
    <QueryBoundary query={useStockDocument(stockDocumentId)} screenTitle={t('documents.document')}>
      {(document) => <DocumentEditor document={document} />}
    </QueryBoundary>
  );
}

function NewDocumentEditor({ type, warehouseId, targetWarehouseId, lines }) {
  const { t } = useTranslation('stock');
  const warehouseList = useWarehouseList();

  function buildDocument(warehouses) {
    const sourceId = warehouseId ?? warehouses[0].id;
    const defaultTarget = type === 'MM' && warehouses.find(({ id }) => id !== sourceId);
    return {
      type,
      lines,
      warehouseId: sourceId,
      targetWarehouseId: targetWarehouseId ?? defaultTarget?.id,
    };
  }

  return (
    <QueryBoundary
      query={{ ...warehouseList, data: warehouseList.items }}
      screenTitle={t(`types.${type}`)}
    >
      {(warehouses) => <DocumentEditor document={buildDocument(warehouses)} opensDetail={!lines} />}
    </QueryBoundary>
  );
}

/**
 * Params: `stockDocumentId` to edit a draft, or the `type` and optional `warehouseId` of a new one.
 * A transfer that covers a shortage adds `targetWarehouseId` and `lines`, and returns to its caller.
 */
export default function StockDocumentEditorScreen({ route: { params } }) {
  return params.stockDocumentId ? (
    <SavedDocumentEditor {...params} />
  ) : (
    <NewDocumentEditor {...params} />
  );
}
