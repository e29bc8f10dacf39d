import { StyleSheet } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE } from '../../../themes';
import CheckboxIcon from '../../atoms/CheckboxIcon';
import Column from '../../atoms/Column';
import Text from '../../atoms/Text';
import Touchable from '../../atoms/Touchable';
import { useFormField } from './useFormField';

export default function CheckboxField({ name, label, hint }) {
  const { value, setValue } = useFormField(name);
  return (
    <Touchable
      role="checkbox"
      aria-checked={Boolean(value)}
      aria-label={label}
      onPress={() => setValue(!value)}
      style={styles.row}
    >
      <CheckboxIcon isChecked={value} />
      <Column fill>
        <Text>{label}</Text>
        {Boolean(hint) && (
          <Text variant="small" color="textSecondary">
            {hint}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
