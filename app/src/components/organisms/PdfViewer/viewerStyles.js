import { StyleSheet } from 'react-native';
import theme from '../../../themes/theme';

const viewerStyles = StyleSheet.create({ page: { backgroundColor: theme.colors.background } });

export default viewerStyles;
