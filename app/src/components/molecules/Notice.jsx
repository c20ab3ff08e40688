import { StyleSheet, View } from 'react-native';
import layoutStyles from '../../styles/layoutStyles';
import theme from '../../themes/theme';
import Button from '../atoms/Button';
import Icon from '../atoms/Icon';
import Text from '../atoms/Text';

const ICONS = {
  info: 'information',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

const Notice = ({ kind = 'info', icon = ICONS[kind], text, action, children }) => (
  <View style={[styles.notice, { backgroundColor: theme.colors[`${kind}Tint`] }]}>
    <View style={[layoutStyles.row, styles.message]}>
      <Icon name={icon} size={20} color={kind} />
      <View style={layoutStyles.fill}>
        <Text role={kind === 'danger' ? 'alert' : undefined} variant="small">
          {text}
        </Text>
        {children}
      </View>
    </View>
    {action && <Button kind="text" {...action} />}
  </View>
);

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: theme.space.md,
    borderRadius: theme.radius.md,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 150, paddingVertical: theme.space.md },
});

export default Notice;
