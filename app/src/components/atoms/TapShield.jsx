import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 350;

/**
 * Covers its parent for a moment after it mounts. The second tap of a double tap would otherwise
 * press whatever the first one had just brought under the thumb.
 */
const TapShield = () => {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />;
};

export default TapShield;
