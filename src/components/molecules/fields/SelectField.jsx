import Column from '../../atoms/Column';
import FieldMessage from '../../atoms/FieldMessage';
import Select from '../Select';
import { useFormField } from './useFormField';

export default function SelectField({ name, label, options, hint, fill }) {
  const { value, setValue, errorText } = useFormField(name);
  return (
    <Column fill={fill}>
      <Select
        label={label}
        options={options}
        value={value}
        hasError={Boolean(errorText)}
        onChange={setValue}
      />
      <FieldMessage errorText={errorText} hint={hint} />
    </Column>
  );
}
