import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/atoms/Button';
import EmptyState from '../../../components/molecules/EmptyState';
import Loaded from '../../../components/molecules/Loaded';
import LoadState from '../../../components/molecules/LoadState';
import Screen from '../../../components/molecules/Screen';
import PdfViewer from '../../../components/organisms/PdfViewer/PdfViewer';
import useFileShare from '../../../hooks/useFileShare';
import useOrder from '../../../hooks/useOrder';
import usePdf from '../../../hooks/usePdf';
import layoutStyles from '../../../styles/layoutStyles';
import useTimeOffer from '../Work/useTimeOffer';

const Pages = ({ file, label }) => {
  const { t } = useTranslation();
  const [state, setState] = useState('opening');
  const onShown = useCallback(() => setState('shown'), []);
  const onFailed = useCallback(() => setState('failed'), []);
  if (state === 'failed') {
    return (
      <EmptyState
        icon="file-alert-outline"
        title={t('work.files.notShown')}
        text={t('work.files.shareInstead')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => setState('opening') }}
      />
    );
  }
  return (
    <View style={layoutStyles.fill}>
      <PdfViewer file={file} label={label} onShown={onShown} onFailed={onFailed} />
      {state === 'opening' && (
        <View style={StyleSheet.absoluteFill}>
          <LoadState />
        </View>
      )}
    </View>
  );
};

const fileNameOf = ({ kind, id, name = id }, t) =>
  kind === 'saved' ? id : `${t(`work.files.prefix.${kind}`)}-${name}.pdf`.replace(/[^\w.-]+/g, '-');

/** Shows a service record, a payroll report or a saved PDF, and shares it. */
const DocumentScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const { kind, id, name } = params;
  const pdf = usePdf({ kind, id, fileName: fileNameOf(params, t) });
  const { order } = useOrder(kind === 'order' ? id : null);
  const timeOffer = useTimeOffer(order);
  const share = useFileShare();
  const title = t(`work.files.titles.${kind}`, { defaultValue: 'PDF' });

  const footer = (
    <View style={layoutStyles.wrap}>
      {timeOffer && <Button kind="outlined" style={styles.button} {...timeOffer} />}
      <Button
        icon="share-variant"
        label={t('work.files.share')}
        disabled={!pdf.data}
        onPress={() => share(pdf.data)}
        style={styles.button}
      />
    </View>
  );

  return (
    <Screen title={title} subtitle={name} scroll={false} footer={footer}>
      <Loaded query={pdf}>{(file) => <Pages file={file} label={title} />}</Loaded>
    </Screen>
  );
};

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

export default DocumentScreen;
