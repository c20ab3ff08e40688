import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/molecules/ListRow';
import Screen from '../../../components/molecules/Screen';
import PagedList from '../../../components/organisms/PagedList';
import { useFormat } from '../../../context/formatContext';
import { ROUTES } from '../../../data/routes';
import useFileShare from '../../../hooks/useFileShare';
import useSavedFiles from '../../../hooks/useSavedFiles';

/** Where a file is found again after it was saved in the app for want of a share sheet. */
const SavedDocumentsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const files = useSavedFiles();
  const share = useFileShare();

  const renderFile = ({ name, savedAt, read }) => {
    const isPdf = name.endsWith('.pdf');
    const view = () => navigation.navigate(ROUTES.Document, { kind: 'saved', id: name, name });
    return (
      <ListRow
        icon={isPdf ? 'file-document-outline' : 'file-table-outline'}
        title={name}
        subtitle={format.instant(savedAt)}
        onPress={isPdf ? view : async () => share(await read())}
      />
    );
  };

  return (
    <Screen title={t('work.files.savedDocuments')} scroll={false}>
      <PagedList
        asCard
        list={{ items: files }}
        keyExtractor={({ name }) => name}
        renderItem={renderFile}
        empty={{
          icon: 'folder-outline',
          title: t('work.files.noneSaved'),
          text: t('work.files.whenSaved'),
        }}
      />
    </Screen>
  );
};

export default SavedDocumentsScreen;
