import Big from 'big.js';

import QuantityStepper from '../molecules/QuantityStepper';

/**
 * Reports each tap as `onStep(line, delta)`, to be added to the current quantity, because two taps
 * can precede one render. With `allowsZero` it stops at 0 instead of offering removal.
 */
export default function LineStepper({ line, allowsZero, onStep }) {
  const stepTo = (qty) => onStep(line, Big(qty).minus(line.qty).toFixed());
  return (
    <QuantityStepper
      name={line.name}
      value={line.qty}
      onChange={stepTo}
      onRemove={allowsZero ? undefined : () => stepTo(0)}
    />
  );
}
