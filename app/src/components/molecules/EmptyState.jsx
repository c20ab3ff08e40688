import { StyleSheet, View } from 'react-native';
import theme from '../../themes/theme';
import Button from '../atoms/Button';
import Icon from '../atoms/Icon';
import Text from '../atoms/Text';

/** Says why there is nothing here, and with `action` what to do next. */
const EmptyState = ({ icon, title, text, action }) => (
  <View style={styles.state}>
    {icon && (
      <View style={styles.disc}>
        <Icon name={icon} size={36} color="secondary" />
      </View>
    )}
    <Text variant="heading" center>
      {title}
    </Text>
    {Boolean(text) && (
      <Text color="muted" center>
        {text}
      </Text>
    )}
    {action && <Button style={styles.action} {...action} />}
  </View>
);

const { space } = theme;

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.sm,
    maxWidth: theme.widths.dialog,
    padding: space.xl,
  },
  disc: {
    margin: space.sm,
    padding: space.lg,
    borderRadius: '50%',
    backgroundColor: theme.colors.selected,
  },
  action: { marginTop: space.sm },
});

export default EmptyState;
