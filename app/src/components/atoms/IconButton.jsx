import { StyleSheet } from 'react-native';
import theme from '../../themes/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, color = 'primary', style, ...props }) => (
  <Touchable onDark={color === 'onDark'} style={[styles.button, style]} {...props}>
    <Icon name={icon} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radius.pill },
});

export default IconButton;
