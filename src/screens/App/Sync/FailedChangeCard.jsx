import { Card, Column, IconTile, Row, Text } from '../../../components';
import ChangeDetails from './ChangeDetails';
import { describeFailure, describeMutation } from './describeMutation';

export default function FailedChangeCard({ mutation }) {
  const { title, subtitle } = describeMutation(mutation);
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
        <Text>{describeFailure(mutation.error)}</Text>
        <ChangeDetails mutation={mutation} />
      </Column>
    </Card>
  );
}
