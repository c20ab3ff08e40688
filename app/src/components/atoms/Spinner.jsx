import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import theme from '../../themes/theme';

const Spinner = ({ size = 'large', color = 'primary', style }) => {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size={size}
      color={theme.colors[color]}
      style={style}
    />
  );
};

export default Spinner;
