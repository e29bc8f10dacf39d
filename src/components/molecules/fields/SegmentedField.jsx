import Section from '../Section';
import SegmentedControl from '../SegmentedControl';
import { useFormField } from './useFormField';

export default function SegmentedField({ name, label, options, isLabelHidden }) {
  const { value, setValue } = useFormField(name);
  const control = (
    <SegmentedControl label={label} options={options} value={value} onChange={setValue} />
  );
  return isLabelHidden ? (
    control
  ) : (
    <Section isMinor title={label}>
      {control}
    </Section>
  );
}
