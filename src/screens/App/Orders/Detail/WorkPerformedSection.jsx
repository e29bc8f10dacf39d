import { useTranslation } from 'react-i18next';

import { Card, EmptyCard, FormSheet, Section, Text, TextField } from '../../../../components';
import { useDisclosure } from '../../../../hooks/common/useDisclosure';
import { useForm } from '../../../../hooks/common/useForm';
import { useOrderWrites } from '../../../../hooks/orders/useOrderWrites';
import { canEditFields } from '../../../../utils/orders';
import { workPerformedSchema } from '../../../../validation/orders';

function WorkPerformedSheet({ order, onClose }) {
  const { t } = useTranslation('orders');
  const { updateOrder } = useOrderWrites(order);
  const form = useForm({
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
      <TextField name="workPerformed" multiline autoFocus label={t('workPerformed.label')} />
    </FormSheet>
  );
}

export default function WorkPerformedSection({ order }) {
  const { t } = useTranslation('orders');
  const sheet = useDisclosure();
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
      {sheet.isOpen && <WorkPerformedSheet order={order} onClose={sheet.close} />}
    </Section>
  );
}
