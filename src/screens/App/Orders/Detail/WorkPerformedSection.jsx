import { useTranslation } from 'react-i18next';

import {
  Card,
  EmptyCard,
  FormSheet,
  Notice,
  RestoredDraftNotice,
  Section,
  Text,
  TextField,
} from '../../../../components';
import { useDisclosure } from '../../../../hooks/common/useDisclosure';
import { useDraft } from '../../../../hooks/common/useDraft';
import { useWorkPerformedForm } from '../../../../hooks/orders/useWorkPerformedForm';
import { canEditFields } from '../../../../utils/orders';

function WorkPerformedSheet({ order, draftKey, onClose }) {
  const { t } = useTranslation('orders');
  const form = useWorkPerformedForm(order, draftKey);
  return (
    <FormSheet
      form={form}
      title={t('workPerformed.title')}
      subtitle={t('workPerformed.visibility')}
      onClose={onClose}
    >
      {form.values.isMerged ? (
        <Notice tone="amber" icon="alert-outline" text={t('sync:workPerformedMerged')} />
      ) : (
        <RestoredDraftNotice form={form} />
      )}
      <TextField name="workPerformed" multiline autoFocus label={t('workPerformed.label')} />
    </FormSheet>
  );
}

export default function WorkPerformedSection({ order }) {
  const { t } = useTranslation('orders');
  const draftKey = `workPerformed:${order.id}`;
  const sheet = useDisclosure(useDraft(draftKey).isRestored);
  return (
    <Section
      title={t('workPerformed.title')}
      action={
        canEditFields(order) && {
          icon: 'pencil-outline',
          label: t('workPerformed.describe'),
          onPress: sheet.open,
        }
      }
    >
      {order.workPerformed ? (
        <Card>
          <Text selectable>{order.workPerformed}</Text>
        </Card>
      ) : (
        <EmptyCard message={t('workPerformed.empty')} />
      )}
      {sheet.isOpen && (
        <WorkPerformedSheet order={order} draftKey={draftKey} onClose={sheet.close} />
      )}
    </Section>
  );
}
