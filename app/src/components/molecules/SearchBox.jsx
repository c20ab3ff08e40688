import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { LIMITS } from '../../../../domain/limits.js';
import fieldStyles from '../../styles/fieldStyles';
import theme from '../../themes/theme';
import Icon from '../atoms/Icon';
import IconButton from '../atoms/IconButton';

const PAUSE_MS = 200;

/**
 * Keeps its own text, so that typing never waits for the list that it filters. A search that asks
 * the server is `debounced`: it waits for a pause in the typing.
 */
const SearchBox = ({ label, initialText = '', onSearch, debounced, style, ...props }) => {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [pending, setPending] = useState(null);
  const change = (typed) => {
    setText(typed);
    if (debounced) setPending(typed);
    else onSearch(typed);
  };
  const search = useEffectEvent(onSearch);

  useEffect(() => {
    if (pending === null) return undefined;
    const timer = setTimeout(() => search(pending), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [pending]);

  return (
    <View style={[styles.frame, style]}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.colors.muted}
        value={text}
        onChangeText={change}
        maxLength={LIMITS.searchLength}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[fieldStyles.box, fieldStyles.text, styles.input, text !== '' && styles.clearable]}
        {...props}
      />
      <Icon name="magnify" color="muted" style={styles.icon} />
      {text !== '' && (
        <IconButton
          icon="close"
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => change('')}
          style={styles.clear}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { paddingLeft: theme.touch - theme.space.sm, paddingRight: theme.space.sm },
  clearable: { paddingRight: theme.touch },
  icon: { position: 'absolute', left: theme.space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});

export default SearchBox;
