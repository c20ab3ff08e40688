import { useTranslation } from 'react-i18next';
import { IMPORT_KINDS } from '../../../../../../domain/schemas/imports.js';
import Button from '../../../../components/atoms/Button';
import Text from '../../../../components/atoms/Text';
import ChoiceChips from '../../../../components/molecules/ChoiceChips';
import FieldRow from '../../../../components/molecules/FieldRow';
import Loaded from '../../../../components/molecules/Loaded';
import Notice from '../../../../components/molecules/Notice';
import Screen from '../../../../components/molecules/Screen';
import Section from '../../../../components/molecules/Section';
import { ROUTES } from '../../../../data/routes';
import useImport from '../../../../hooks/useImport';
import ImportCounts from './ImportCounts';
import ImportPreview from './ImportPreview';

const LISTS = { customers: ROUTES.Customers, stock: ROUTES.Warehouse, services: ROUTES.PriceList };

const Importer = ({ kind, navigation }) => {
  const { t } = useTranslation();
  const job = useImport(kind);
  const { isReady } = job;
  const kinds = IMPORT_KINDS.map((value) => ({ value, label: t(`settings.import.kind.${value}`) }));

  const footer = isReady && (
    <Button
      kind="success"
      icon="check"
      label={t('settings.import.confirm', { count: job.preview.data.created })}
      loading={job.importing}
      onPress={job.confirm}
    />
  );

  return (
    <Screen title={t('settings.import.title')} footer={footer}>
      <ChoiceChips
        label={t('settings.import.what')}
        value={kind}
        options={kinds}
        onChange={(chosen) => navigation.setParams({ kind: chosen })}
      />
      {!job.preview && !job.outcome && (
        <Section icon="file-delimited-outline" title={t('settings.import.yourFile')}>
          <Text>{t(`settings.import.columns.${kind}`)}</Text>
          <Text variant="small" color="muted">
            {t('settings.import.promise')}
          </Text>
        </Section>
      )}
      <FieldRow>
        <Button
          kind="outlined"
          icon="download"
          label={t('settings.import.template')}
          loading={job.downloading}
          onPress={job.downloadTemplate}
        />
        <Button
          kind={isReady ? 'outlined' : 'primary'}
          icon="folder-open-outline"
          label={t(job.preview ? 'settings.import.chooseAgain' : 'settings.import.choose')}
          disabled={job.importing}
          onPress={job.chooseFile}
        />
      </FieldRow>
      {job.preview && (
        <Loaded query={job.preview}>
          {(preview) => (
            <ImportPreview
              fileName={job.fileName}
              preview={preview}
              readAs={job.readAs}
              onReadAs={job.setReadAs}
            />
          )}
        </Loaded>
      )}
      {job.outcome && (
        <Section icon="check-circle" title={t('settings.import.done')}>
          <Notice
            kind="success"
            text={t('settings.import.imported', { count: job.outcome.created })}
            action={{
              label: t('settings.import.openList'),
              onPress: () => navigation.navigate(LISTS[kind], undefined, { pop: true }),
            }}
          />
          <ImportCounts counts={job.outcome} />
        </Section>
      )}
    </Screen>
  );
};

/** Another kind starts afresh, since a file holds only one. */
const ImportScreen = ({ navigation, route }) => {
  const kind = IMPORT_KINDS.find((known) => known === route.params?.kind) ?? IMPORT_KINDS[0];
  return <Importer key={kind} kind={kind} navigation={navigation} />;
};

export default ImportScreen;
