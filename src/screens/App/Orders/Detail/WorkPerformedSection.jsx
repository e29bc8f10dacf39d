import { useTranslation } from 'react-i18next';

import {
  Card,
  EmptyCard,
  FormSheet,
  RestoredDraftNotice,
  Section,
  Text,
  TextField,
} from '../../../../components';
import { useDisclosure } from '../../../../hooks/common/useDisclosure';
import { useDraft, useDraftForm } from '../../../../hooks/common/useDraft';
import { useOrderWrites } from '../../../../hooks/orders/useOrderWrites';
import { canEditFields } from '../../../../utils/orders';
import { workPerformedSchema } from '../../../../validation/orders';

function WorkPerformedSheet({ order, draftKey, onClose }) {
  const { t } = useTranslation('orders');
  const { updateOrder } = useOrderWrites(order);
  const form = useDraftForm({
    draftKey,
    initialValues: { workPerformed: order.workPerformed ?? '' },
    validationSchema: workPerformedSchema,
    onSubmit: (_values, changes) => updateOrder(changes),
  });
  return (
    <FormSheet
      form={form}
      title={t('workPerformed.title')}
      subtitle={t('workPerformed.visibility')}
      onClose={onClose}
    >
      {form.isRestored && <RestoredDraftNotice />}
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
