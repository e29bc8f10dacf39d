import Column from '../atoms/Column';
import FittedText from '../atoms/FittedText';
import Row from '../atoms/Row';
import Text from '../atoms/Text';

/** The large figure at the top of a card, under its `label` and an optional `badge`. */
export default function Headline({ label, value, badge }) {
  return (
    <Column role="group" aria-label={label} gap="xs">
      <Row>
        <Text fill variant="caption" color="textSecondary">
          {label}
        </Text>
        {badge}
      </Row>
      <FittedText variant="display">{value}</FittedText>
    </Column>
  );
}
