import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import layoutStyles from '../../styles/layoutStyles';
import Text from '../atoms/Text';
import Touchable from '../atoms/Touchable';

/** The whole row is the switch, since the drawn one is too small for a gloved thumb. */
const SwitchRow = ({ label, hint, error, value, onChange }) => (
  <Touchable
    role="switch"
    label={label}
    aria-checked={Boolean(value)}
    onPress={() => onChange(!value)}
    style={layoutStyles.row}
  >
    <View style={layoutStyles.fill}>
      <Text>{label}</Text>
      {Boolean(error || hint) && (
        <Text variant="caption" color={error ? 'danger' : 'muted'}>
          {error || hint}
        </Text>
      )}
    </View>
    <View aria-hidden inert style={{ pointerEvents: 'none' }}>
      <Switch value={Boolean(value)} />
    </View>
  </Touchable>
);

export default SwitchRow;
