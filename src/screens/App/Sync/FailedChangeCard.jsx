import { useTranslation } from 'react-i18next';

import { Card, Column, IconTile, Row, Text } from '../../../components';
import { findFieldRemoval } from '../../../sync/refusedFields';
import ChangeDetails from './ChangeDetails';
import { describeFailure, describeMutation } from './describeMutation';

export default function FailedChangeCard({ mutation }) {
  const { t } = useTranslation('sync');
  const { title, subtitle } = describeMutation(mutation);
  const removal = findFieldRemoval(mutation);
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <IconTile icon="alert-circle-outline" tone="red" />
          <Column fill>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          </Column>
        </Row>
        <Text>
          {removal ? t(`refusedFields.${removal.fieldName}`) : describeFailure(mutation.error)}
        </Text>
        <ChangeDetails mutation={mutation} />
      </Column>
    </Card>
  );
}
