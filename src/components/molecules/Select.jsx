import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import PickerSelect from 'react-native-picker-select';

import { FIELD_HEIGHT, FIELD_LABEL_MARGIN } from '../../themes';
import FieldFrame from '../atoms/FieldFrame';

/** The platform's picker over `options` of `{ value, label }`, drawn as an outlined field. */
export default function Select({ label, options, value, hasError, onChange }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const valueText = options[selectedIndex]?.label;
  // The native pickers take only strings and numbers, so an item's value is its index.
  const items = options.map((option, index) => ({
    label: option.label,
    value: String(index),
    key: String(index),
  }));

  function handleValueChange(index) {
    const option = options[Number(index)];
    if (option && option.value !== value) onChange(option.value);
  }

  return (
    <View>
      <View aria-hidden>
        <FieldFrame label={label} valueText={valueText} icon="menu-down" hasError={hasError} />
      </View>
      <View style={StyleSheet.absoluteFill}>
        <PickerSelect
          items={items}
          value={String(selectedIndex)}
          placeholder={selectedIndex < 0 ? { label, value: '-1' } : {}}
          onValueChange={handleValueChange}
          darkTheme={theme.dark}
          doneText={t('actions.done')}
          fixAndroidTouchableBug
          pickerProps={{ accessibilityLabel: label }}
          touchableWrapperProps={{
            accessibilityRole: 'combobox',
            'aria-label': label,
            'aria-valuetext': valueText,
          }}
          style={pickerStyles}
        >
          <View style={pickerStyles.touchTarget} />
        </PickerSelect>
      </View>
    </View>
  );
}

const pickerStyles = StyleSheet.create({
  touchTarget: { height: FIELD_LABEL_MARGIN + FIELD_HEIGHT },
  inputWeb: { height: FIELD_LABEL_MARGIN + FIELD_HEIGHT, opacity: 0 },
});
