import { useEffect, useLayoutEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useCover } from './Underlay';

/** The layer above the screens that holds a dialog or a sheet. Android's Back closes it. */
const Overlay = ({ onClose, children }) => {
  useCover();

  // A keyboard that is already open would cover the layer, which learns only of one that opens later.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => listener.remove();
  }, [onClose]);

  return (
    <Portal>
      <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
};

export default Overlay;
