import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import theme from '../../themes/theme';
import Icon from '../atoms/Icon';

/** A scrolling box inside a screen, which shows an arrow for as long as there is more below. */
const HintedScroll = ({ style, ...props }) => {
  const [box, setBox] = useState({ height: 0, content: 0, offset: 0 });
  const note = (change) => setBox((before) => ({ ...before, ...change }));
  const hasMore = box.content - box.offset - box.height > theme.space.lg;
  return (
    <View style={style}>
      <ScrollView
        tabIndex={0}
        nestedScrollEnabled
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) => note({ height: nativeEvent.layout.height })}
        onContentSizeChange={(_, content) => note({ content })}
        onScroll={({ nativeEvent }) => note({ offset: nativeEvent.contentOffset.y })}
        style={StyleSheet.absoluteFill}
        {...props}
      />
      {hasMore && (
        <View style={styles.hint}>
          <Icon name="chevron-down" size={20} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    bottom: theme.space.xs,
    alignSelf: 'center',
    paddingHorizontal: theme.space.md,
    borderRadius: theme.radius.pill,
    pointerEvents: 'none',
    backgroundColor: theme.colors.selected,
    boxShadow: theme.shadow,
  },
});

export default HintedScroll;
