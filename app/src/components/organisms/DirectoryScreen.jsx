import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import layoutStyles from '../../styles/layoutStyles';
import theme from '../../themes/theme';
import ChoiceChips from '../molecules/ChoiceChips';
import Screen from '../molecules/Screen';
import SearchBox from '../molecules/SearchBox';
import PagedList from './PagedList';

/**
 * A searchable list of records. `views` holds the props of the ChoiceChips that narrow it, and
 * `create` those of the button that adds to it. Either is left out for those who only view.
 */
const DirectoryScreen = ({ title, search, views, list, renderItem, empty, create }) => {
  const { t } = useTranslation();
  const noMatch = { icon: 'magnify', title: t('common.noMatch'), text: t('common.noMatchHint') };
  return (
    <Screen title={title} scroll={false} mainAction={create && { icon: 'plus', ...create }}>
      <View style={[layoutStyles.column, styles.tools]}>
        <SearchBox label={search.label} onSearch={search.onSearch} debounced={search.debounced} />
        {views && <ChoiceChips hideLabel label={t('common.show')} {...views} />}
      </View>
      <PagedList
        asCard
        list={list}
        renderItem={renderItem}
        empty={search.isActive ? noMatch : empty}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ tools: { gap: theme.space.sm, padding: theme.space.lg } });

export default DirectoryScreen;
