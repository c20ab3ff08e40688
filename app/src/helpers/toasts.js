import Toast from 'react-native-toast-message';
import { problemText } from './problemText';

const BRIEF_MS = 3000;
const TIME_TO_ACT_MS = 7000;

/** `kind` is success, error, warning or info. `action` is a button, as `{ label, onPress }`. */
export const showToast = (text, { kind = 'success', action } = {}) =>
  Toast.show({
    type: kind,
    text1: text,
    props: { action },
    visibilityTime: action || kind !== 'success' ? TIME_TO_ACT_MS : BRIEF_MS,
  });

export const showError = (error) => showToast(problemText(error), { kind: 'error' });
