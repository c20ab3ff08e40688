import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import theme from './theme';

const fontFiles = { [theme.fonts.regular]: Roboto_400Regular, [theme.fonts.bold]: Roboto_700Bold };

export default fontFiles;
