// A browser needs no root for gestures, so their library can load later with the signature pad.
export { View as default } from 'react-native';
