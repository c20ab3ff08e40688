import { useState } from 'react';
import { StyleSheet } from 'react-native';
import theme from '../../themes/theme';
import SearchBox from '../molecules/SearchBox';
import PagedList from './PagedList';

// How far out of sight rows are drawn. A keystroke replaces them all, so few are until it scrolls.
const DRAW_DISTANCE = { typing: 25, scrolling: 250 };

/** A search box over a PagedList, whose props it passes on. */
const SearchableList = ({ searchLabel, onSearch, debounced, autoFocus, ...listProps }) => {
  const [activity, setActivity] = useState('typing');
  const search = (query) => {
    setActivity('typing');
    onSearch(query);
  };
  return (
    <>
      <SearchBox
        label={searchLabel}
        onSearch={search}
        debounced={debounced}
        autoFocus={autoFocus}
        style={styles.search}
      />
      <PagedList
        {...listProps}
        drawDistance={DRAW_DISTANCE[activity]}
        onScroll={() => setActivity('scrolling')}
        onRefresh={undefined}
      />
    </>
  );
};

const { space } = theme;

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginVertical: space.sm },
});

export default SearchableList;
