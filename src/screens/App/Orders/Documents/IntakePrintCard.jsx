import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Card, Column, IconTile, Row, Text } from '../../../../components';
import { usePrintOrderDocument } from '../../../../hooks/orders/useOrderDocuments';
import { useIsOffline } from '../../../../stores/connectionStore';

const DOCUMENT_KINDS = ['intake-receipt', 'device-label'];

/** Prints the receipt or the label in one tap, while the customer is still at the counter. */
export default function IntakePrintCard({ order }) {
  const { t } = useTranslation('intake');
  const isOffline = useIsOffline();
  const { mutate, isPending, variables: pendingKind } = usePrintOrderDocument(order);

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="check" tone="green" />
        <Column fill>
          <Text variant="bodyStrong">{t('printCard.title')}</Text>
          <Text variant="caption" color="textSecondary">
            {t(isOffline ? 'printCard.offlineMessage' : 'printCard.message')}
          </Text>
        </Column>
      </Row>
      {!isOffline && (
        <ButtonRow>
          {DOCUMENT_KINDS.map((kind) => (
            <Button
              key={kind}
              fill
              isCompact
              variant="tonal"
              icon="printer-outline"
              label={t(`printCard.actions.${kind}`)}
              isLoading={isPending && kind === pendingKind}
              disabled={isPending}
              onPress={() => mutate(kind)}
            />
          ))}
        </ButtonRow>
      )}
    </Card>
  );
}
