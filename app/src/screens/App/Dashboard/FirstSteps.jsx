import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/molecules/ListRow';
import Section from '../../../components/molecules/Section';
import { menuEntry } from '../../../data/menu';
import { ROUTES } from '../../../data/routes';

const STEPS = [
  { name: ROUTES.OrderEditor, icon: 'phone-plus' },
  ...[ROUTES.Users, ROUTES.Warehouse, ROUTES.Settings].map(menuEntry),
];

/** What a new company sees until it has an order. */
const FirstSteps = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section flush title={t('dashboard.empty')} icon="clipboard-plus">
      {STEPS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`dashboard.step.${name}`)}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </Section>
  );
};

export default FirstSteps;
