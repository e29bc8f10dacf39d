import MaterialDesignIcon from '@react-native-vector-icons/material-design-icons';
import { useTheme } from 'react-native-paper';

import { getThemeColor } from '../../themes';

/** A decorative icon: the control around it carries the label. */
export default function Icon({ name, size = 22, color = 'textSecondary' }) {
  return (
    <MaterialDesignIcon
      aria-hidden
      name={name}
      size={size}
      color={getThemeColor(useTheme(), color)}
    />
  );
}
