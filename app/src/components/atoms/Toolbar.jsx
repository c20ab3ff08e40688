import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import theme from '../../themes/theme';
import Button from './Button';
import IconButton from './IconButton';
import Text from './Text';

// The bar would otherwise take half of a small screen at the largest text sizes.
const MAX_TEXT_SCALE = 1.4;

/** `leading`, `mainAction` and each of `actions` is `{ icon, label, onPress }`. */
const Toolbar = ({ title, subtitle, leading, actions = [], mainAction, showsLabels }) => (
  <SafeAreaView edges={['top', 'left', 'right']} style={styles.ground}>
    <View style={styles.bar}>
      {leading && <IconButton color="onDark" {...leading} />}
      <View style={[styles.titles, !leading && styles.first]}>
        <Text
          role="heading"
          variant="title"
          color="onDark"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            variant="caption"
            color="onDarkMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {actions
        .filter(Boolean)
        .map((action) =>
          showsLabels ? (
            <Button key={action.label} kind="text" color="onDark" {...action} />
          ) : (
            <IconButton key={action.label} color="onDark" {...action} />
          ),
        )}
      {mainAction && <Button kind="outlined" style={styles.mainAction} {...mainAction} />}
    </View>
  </SafeAreaView>
);

const styles = StyleSheet.create({
  ground: { backgroundColor: theme.colors.primary },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: theme.toolbarHeight,
    paddingHorizontal: theme.space.xs,
  },
  titles: { flex: 1, paddingHorizontal: theme.space.xs },
  mainAction: { marginLeft: theme.space.sm, marginRight: theme.space.md },
  first: { paddingLeft: theme.space.lg },
});

export default Toolbar;
