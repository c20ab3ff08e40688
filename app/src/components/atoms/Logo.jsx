import { Image } from 'react-native';
import icon from '../../../assets/logo.png';

const Logo = ({ size }) => (
  <Image aria-hidden alt="" source={icon} style={{ width: size, height: size }} />
);

export default Logo;
