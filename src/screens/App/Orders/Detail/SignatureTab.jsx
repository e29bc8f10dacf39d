import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Card,
  DetailRow,
  EmptyState,
  Notice,
  Row,
  ScrollContent,
  SyncMark,
  Text,
} from '../../../../components';
import { useDisclosure } from '../../../../hooks/common/useDisclosure';
import { useDraft } from '../../../../hooks/common/useDraft';
import { formatInstant } from '../../../../utils/dates';
import { formatMoney } from '../../../../utils/formatNumbers';
import NotChargedNote from './NotChargedNote';
import SignatureForm from './SignatureForm';
import SignatureImage from './SignatureImage';

export default function SignatureTab({ order }) {
  const { t } = useTranslation('orders');
  const draftKey = `signature:${order.id}`;
  const replacement = useDisclosure(useDraft(draftKey).isRestored);
  const { signature, canEdit } = order;

  if (canEdit && (!signature || replacement.isOpen))
    return <SignatureForm order={order} draftKey={draftKey} onClose={replacement.close} />;
  if (!signature)
    return (
      <EmptyState
        icon="draw-pen"
        title={t('signature.emptyTitle')}
        message={t('signature.emptyMessage')}
      />
    );

  return (
    <>
      <ScrollContent>
        {signature.isOutdated && (
          <Notice tone="amber" icon="alert-outline" text={t('signature.outdated')} />
        )}
        <Card>
          <Row>
            <Text role="heading" variant="heading">
              {t('signature.title')}
            </Text>
            <SyncMark syncState={signature.syncState} />
          </Row>
          <SignatureImage
            label={t('signature.title')}
            path={signature.path}
            typedName={!signature.path && signature.signerName}
          />
          <DetailRow label={t('signature.signedBy')} value={signature.signerName} />
          <DetailRow label={t('signature.signedAt')} value={formatInstant(signature.signedAt)} />
          <DetailRow label={t('signature.signedTotal')} value={formatMoney(signature.totalGross)} />
          <NotChargedNote order={order} />
          <DetailRow label={t('signature.note')} value={signature.note} />
        </Card>
      </ScrollContent>
      {canEdit && (
        <ActionBar>
          <Button
            variant={signature.isOutdated ? 'primary' : 'outlined'}
            icon="draw-pen"
            label={t('signature.signAgain')}
            onPress={replacement.open}
          />
        </ActionBar>
      )}
    </>
  );
}
