// What a browser and the test renderer accept, but a phone reports as an error or crashes on.
const TEXT_TYPES = ['Text', 'TextInput', 'RNSVGText', 'RNSVGTSpan'];

function findPropViolations({ type, props }) {
  const violations = Object.entries(props.accessibilityState ?? {})
    .filter(([, value]) => ![true, false, undefined, 'mixed'].includes(value))
    .map(([name, value]) => `${type} has the non-boolean state ${name}=${JSON.stringify(value)}.`);
  const label = props.accessibilityLabel ?? props['aria-label'] ?? '';
  if (typeof label !== 'string') violations.push(`${type} has the non-string label ${label}.`);
  if (/NaN|Infinity/.test(props.d)) violations.push(`${type} has the invalid path ${props.d}.`);
  return violations;
}

/** Returns a message for each violation in `node`, a result of the renderer's `toJSON`. */
export function findNativeViolations(node, parentType) {
  if (!node) return [];
  if (Array.isArray(node)) return node.flatMap((child) => findNativeViolations(child, parentType));
  if (typeof node === 'string') {
    return TEXT_TYPES.includes(parentType) ? [] : [`The text "${node}" is outside a Text.`];
  }
  return [...findPropViolations(node), ...findNativeViolations(node.children, node.type)];
}
