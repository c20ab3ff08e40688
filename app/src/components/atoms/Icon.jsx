import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { memo } from 'react';
import theme from '../../themes/theme';

/** Always decoration: the control or the text beside it carries the meaning. */
const Icon = ({ name, size = 24, color = 'primary', style }) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={size}
    color={theme.colors[color] ?? color}
    style={[{ minWidth: size }, style]}
  />
);

export default memo(Icon);
