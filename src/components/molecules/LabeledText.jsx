import Column from '../atoms/Column';
import Text from '../atoms/Text';

/** A `value` under its label, for a text too long for `DetailRow`. Other props style the value. */
export default function LabeledText({ label, value, align, ...textProps }) {
  return (
    <Column>
      <Text variant="caption" color="textSecondary" align={align}>
        {label}
      </Text>
      <Text {...textProps} selectable align={align}>
        {value}
      </Text>
    </Column>
  );
}
