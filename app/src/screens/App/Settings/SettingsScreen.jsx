import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { isManager } from '../../../../../domain/roles.js';
import Text from '../../../components/atoms/Text';
import ChoiceChips from '../../../components/molecules/ChoiceChips';
import ListRow from '../../../components/molecules/ListRow';
import Screen from '../../../components/molecules/Screen';
import Section from '../../../components/molecules/Section';
import { useFormat } from '../../../context/formatContext';
import { ROLE_ICONS } from '../../../data/icons';
import { LANGUAGE_OPTIONS } from '../../../data/languages';
import { ROUTES } from '../../../data/routes';
import { zoneName } from '../../../helpers/zoneName';
import useLanguage from '../../../hooks/useLanguage';
import useSession from '../../../hooks/useSession';
import PasswordDialog from './PasswordDialog';
import SignOutDialog from './SignOutDialog';

const CompanySection = ({ company, navigate }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const summary = {
    vat: format.number(company.vat_rate),
    rate: format.rate(company.km_rate),
    zone: zoneName(company.time_zone),
  };
  return (
    <Section flush icon="domain" title={company.name}>
      <ListRow
        icon="card-account-details-outline"
        title={t('settings.company.title')}
        subtitle={t('settings.company.summary', summary)}
        onPress={() => navigate(ROUTES.CompanyEditor)}
      />
      <ListRow
        icon="tag-multiple-outline"
        title={t('settings.priceList.title')}
        subtitle={t('settings.priceList.summary')}
        onPress={() => navigate(ROUTES.PriceList)}
      />
      <ListRow
        icon="file-import-outline"
        title={t('settings.import.title')}
        subtitle={t('settings.import.summary')}
        onPress={() => navigate(ROUTES.Import)}
      />
    </Section>
  );
};

const AccountSection = ({ user, navigate }) => {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  return (
    <Section flush icon="account" title={t('settings.account')}>
      <ListRow
        icon={ROLE_ICONS[user.role]}
        title={user.name}
        subtitle={`${t(`common.role.${user.role}`)} · ${user.email}`}
      />
      {Platform.OS !== 'web' && (
        <ListRow
          icon="folder-outline"
          title={t('work.files.savedDocuments')}
          onPress={() => navigate(ROUTES.SavedDocuments)}
        />
      )}
      <ListRow
        icon="lock-outline"
        title={t('settings.password.title')}
        onPress={() => setDialog('password')}
      />
      <ListRow icon="logout" title={t('common.signOut')} onPress={() => setDialog('signOut')} />
      {dialog === 'password' && <PasswordDialog onClose={close} />}
      {dialog === 'signOut' && <SignOutDialog onClose={close} />}
    </Section>
  );
};

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { user, company, server } = useSession();
  const { choice, choose } = useLanguage();
  const languages = [{ value: '', label: t('settings.language.automatic') }, ...LANGUAGE_OPTIONS];

  return (
    <Screen title={t('common.screens.Settings')}>
      {isManager(user) && <CompanySection company={company} navigate={navigation.navigate} />}
      <Section icon="translate" title={t('settings.language.title')}>
        <ChoiceChips
          hideLabel
          label={t('settings.language.title')}
          hint={t('settings.language.hint')}
          value={choice}
          options={languages}
          onChange={choose}
        />
      </Section>
      <AccountSection user={user} navigate={navigation.navigate} />
      <Text variant="caption" color="muted" center selectable>
        {`${t('common.appName')} ${Constants.expoConfig?.version ?? ''} · ${server}`}
      </Text>
    </Screen>
  );
};

export default SettingsScreen;
