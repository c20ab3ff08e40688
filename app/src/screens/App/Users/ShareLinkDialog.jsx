import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/atoms/Button';
import Text from '../../../components/atoms/Text';
import Dialog from '../../../components/molecules/Dialog';
import { mailLink, openLink } from '../../../helpers/openLink';
import { showToast } from '../../../helpers/toasts';
import theme from '../../../themes/theme';

/** Hands over a person's `invite_url`. The server sends no mail, so the manager's own app does. */
const ShareLinkDialog = ({ person, company, onClose }) => {
  const { t } = useTranslation();
  const link = person.invite_url;
  const wording = { name: person.name, company: company.name, link };
  const purpose = person.has_password ? 'password' : 'invite';

  const write = () =>
    openLink(
      mailLink(person.email, {
        subject: t(`users.link.${purpose}.subject`, wording),
        body: t(`users.link.${purpose}.body`, wording),
      }),
    );

  const copy = async () => {
    if (await setStringAsync(link)) showToast(t('users.link.copied'));
    else showToast(t('users.link.notCopied'), { kind: 'error' });
  };

  return (
    <Dialog title={t('users.link.title', wording)} dismissable={false} onClose={onClose}>
      <Text>{t('users.link.text')}</Text>
      <Text selectable variant="caption" style={styles.link}>
        {link}
      </Text>
      <Button icon="email" label={t('users.link.mail')} onPress={write} />
      <Button kind="outlined" icon="content-copy" label={t('users.link.copy')} onPress={copy} />
      <Button kind="text" label={t('common.done')} onPress={onClose} />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  link: {
    padding: theme.space.md,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.background,
  },
});

export default ShareLinkDialog;
