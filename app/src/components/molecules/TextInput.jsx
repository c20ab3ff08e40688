import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextInput as PaperInput } from 'react-native-paper';
import layoutStyles from '../../styles/layoutStyles';
import theme from '../../themes/theme';
import Field from '../atoms/Field';
import IconButton from '../atoms/IconButton';
import Text from '../atoms/Text';

const TextInput = ({ label, error, hint, suffix, secureTextEntry, multiline, ...props }) => {
  const { t } = useTranslation();
  const [isRevealed, setRevealed] = useState(false);
  return (
    <Field label={label} error={error} hint={hint}>
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <PaperInput
            mode="outlined"
            dense
            accessibilityLabel={label}
            aria-invalid={Boolean(error)}
            error={Boolean(error)}
            multiline={multiline}
            // It grows with its text. If it could scroll, iOS would leave it behind the keyboard.
            scrollEnabled={multiline ? false : undefined}
            secureTextEntry={secureTextEntry && !isRevealed}
            placeholderTextColor={theme.colors.muted}
            outlineStyle={props.editable === false && styles.fixed}
            contentStyle={[
              multiline ? styles.lines : styles.line,
              secureTextEntry && styles.beforeButton,
            ]}
            {...props}
          />
        </View>
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            color="muted"
            onPress={() => setRevealed(!isRevealed)}
            style={styles.inside}
          />
        )}
        {Boolean(suffix) && <Text color="muted">{suffix}</Text>}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  fixed: { borderColor: theme.colors.divider, backgroundColor: theme.colors.background },
  line: { minHeight: theme.touch },
  lines: {
    minHeight: theme.touch * 1.75,
    paddingTop: theme.space.md,
    paddingBottom: theme.space.md,
    textAlignVertical: 'top',
  },
  beforeButton: { paddingRight: theme.touch },
  inside: { position: 'absolute', right: 0 },
});

export default TextInput;
