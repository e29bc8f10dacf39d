import Icon from './Icon';

export default function CheckboxIcon({ isChecked, disabled, size = 24 }) {
  return (
    <Icon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={size}
      color={isChecked && !disabled ? 'primary' : 'textSecondary'}
    />
  );
}
