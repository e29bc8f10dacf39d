import Card from '../atoms/Card';
import Text from '../atoms/Text';

/** Stands in for the rows of one empty section. */
export default function EmptyCard({ message }) {
  return (
    <Card>
      <Text variant="caption" color="textSecondary">
        {message}
      </Text>
    </Card>
  );
}
