import Text from './Text';

/** One line of `Text` that shrinks until it fits, for what must never be cut off. */
export default function FittedText(props) {
  return <Text {...props} adjustsFontSizeToFit numberOfLines={1} testID="fitted-text" />;
}
