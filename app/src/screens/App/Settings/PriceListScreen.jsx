import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/molecules/ListRow';
import DirectoryScreen from '../../../components/organisms/DirectoryScreen';
import { useFormat } from '../../../context/formatContext';
import { ROUTES } from '../../../data/routes';
import { activeViews, noneDeactivated } from '../../../helpers/directoryViews';
import usePriceList from '../../../hooks/usePriceList';

const PriceListScreen = ({ navigation: { navigate } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const [active, setActive] = useState(true);
  const { items: found, ...state } = usePriceList({ query, withInactive: true });
  const items = useMemo(() => found.filter((item) => item.active === active), [found, active]);
  const none = {
    icon: 'tag-multiple-outline',
    title: t('settings.priceList.empty'),
    text: t('settings.priceList.emptyHint'),
    action: {
      kind: 'outlined',
      label: t('settings.import.title'),
      onPress: () => navigate(ROUTES.Import, { kind: 'services' }),
    },
  };

  return (
    <DirectoryScreen
      title={t('settings.priceList.title')}
      search={{
        label: t('settings.priceList.search'),
        onSearch: setQuery,
        isActive: query.trim() !== '',
      }}
      views={activeViews(t, active, setActive)}
      list={{ ...state, items }}
      renderItem={({ id, name, price }) => (
        <ListRow
          title={name}
          right={format.money(price)}
          onPress={() => navigate(ROUTES.ServiceEditor, { id })}
        />
      )}
      empty={active ? none : noneDeactivated(t)}
      create={{ label: t('settings.priceList.new'), onPress: () => navigate(ROUTES.ServiceEditor) }}
    />
  );
};

export default PriceListScreen;
