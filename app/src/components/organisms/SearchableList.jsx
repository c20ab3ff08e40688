import { useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import theme from '../../themes/theme';
import SearchBox from '../molecules/SearchBox';
import PagedList from './PagedList';

// How far out of sight rows are drawn. A keystroke replaces them all, so few are until it scrolls.
const DRAW_DISTANCE = { atTop: 25, scrolled: Platform.select({ web: 500, default: 250 }) };

/** A search box over a PagedList, whose props it passes on. Each search starts at the top. */
const SearchableList = ({ searchLabel, onSearch, debounced, autoFocus, ...listProps }) => {
  const list = useRef(null);
  const [isScrolled, setScrolled] = useState(false);
  const search = (query) => {
    if (isScrolled) list.current.scrollToOffset({ offset: 0, animated: false });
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
        ref={list}
        drawDistance={isScrolled ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.atTop}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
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
