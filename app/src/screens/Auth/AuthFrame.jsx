import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Logo from '../../components/atoms/Logo';
import Text from '../../components/atoms/Text';
import ScrollBody from '../../components/molecules/ScrollBody';
import layoutStyles from '../../styles/layoutStyles';
import theme from '../../themes/theme';

/** The logo over a centred card, for the screens that come before the menu. */
const AuthFrame = ({ title, text, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <SafeAreaView role="main" style={styles.ground}>
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        <ScrollBody style={styles.page}>
          <View style={styles.brand}>
            <Logo size={96} />
            <Text variant="figure" color="onDark" center>
              {t('common.appName')}
            </Text>
          </View>
          <View style={styles.card}>
            <View style={styles.heading}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {Boolean(text) && <Text color="muted">{text}</Text>}
            </View>
            {children}
          </View>
        </ScrollBody>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
};

const { colors, space } = theme;

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.primary },
  page: { justifyContent: 'center', gap: space.xl, maxWidth: theme.widths.dialog },
  brand: { alignItems: 'center' },
  card: {
    gap: space.lg,
    padding: space.xl,
    borderRadius: theme.radius.lg,
    backgroundColor: colors.surface,
  },
  heading: { gap: space.xs },
});

export default AuthFrame;
