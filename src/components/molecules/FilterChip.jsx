import castArray from 'lodash/castArray';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/common/useDisclosure';
import Chip from '../atoms/Chip';
import OptionSheet from './OptionSheet';

/** A list filter over `options` of `{ value, label }`. An undefined `value` means no filter. */
export default function FilterChip({ label, options, value, isMultiple, onChange }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const selectedOptions = options.filter((option) => castArray(value).includes(option.value));
  const selectionLabel =
    selectedOptions.length > 1 ? `${label} · ${selectedOptions.length}` : selectedOptions[0]?.label;
  const sheetProps = isMultiple
    ? {
        options,
        value: value ?? [],
        onChange: (values) => onChange(values.length > 0 ? values : undefined),
      }
    : { options: [{ value: undefined, label: t('filters.all') }, ...options], value, onChange };

  return (
    <>
      <Chip
        hasMenu
        label={selectionLabel ?? label}
        isSelected={Boolean(selectionLabel)}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet {...sheetProps} title={label} isMultiple={isMultiple} onClose={sheet.close} />
      )}
    </>
  );
}
