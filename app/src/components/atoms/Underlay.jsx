import { createContext, useContext, useEffect, useReducer } from 'react';
import { View } from 'react-native';
import layoutStyles from '../../styles/layoutStyles';

// A layer that opens from another layer is outside the Underlay, which is covered already.
const CoverContext = createContext(() => {});

/** Keeps screen readers out of the Underlay for as long as the caller is mounted. */
export const useCover = () => {
  const addCovers = useContext(CoverContext);
  useEffect(() => {
    addCovers(1);
    return () => addCovers(-1);
  }, [addCovers]);
};

/**
 * The screens, which lie beneath dialogs and sheets. `aria-modal` does not hide them on a phone:
 * Android ignores it, and iOS applies it to siblings, of which a portal has none.
 */
const Underlay = ({ children }) => {
  const [covers, addCovers] = useReducer((count, more) => count + more, 0);
  return (
    <View aria-hidden={covers > 0} collapsable={false} style={layoutStyles.fill}>
      <CoverContext value={addCovers}>{children}</CoverContext>
    </View>
  );
};

export default Underlay;
