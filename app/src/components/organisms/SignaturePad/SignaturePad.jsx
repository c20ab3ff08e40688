import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import theme from '../../../themes/theme';
import Button from '../../atoms/Button';
import Spinner from '../../atoms/Spinner';
import Text from '../../atoms/Text';
import ErrorBoundary from '../../molecules/ErrorBoundary';
import loadInkCanvas from './loadInkCanvas';

const useInkCanvas = () => {
  const [{ InkCanvas, hasFailed }, setResult] = useState({});
  useEffect(() => {
    if (hasFailed) return;
    loadInkCanvas().then(
      (module) => setResult({ InkCanvas: module.default }),
      () => setResult({ hasFailed: true }),
    );
  }, [hasFailed]);
  return { InkCanvas, hasFailed, retry: () => setResult({}) };
};

/** The bordered sheet that the customer signs. Its `ref.toPngBase64()` is false for mere taps. */
const SignaturePad = ({ ink, onChange, error, style, ref }) => {
  const { t } = useTranslation();
  const { InkCanvas, hasFailed, retry } = useInkCanvas();
  return (
    <View style={[styles.pad, Boolean(error) && styles.invalid, style]}>
      {InkCanvas ? (
        <ErrorBoundary>
          <View style={styles.signingLine}>
            <Text
              role={error ? 'alert' : undefined}
              variant="small"
              center
              color={error ? 'danger' : 'muted'}
            >
              {error || t('signature.signHere')}
            </Text>
          </View>
          <InkCanvas ref={ref} label={t('signature.pad')} ink={ink} onChange={onChange} />
        </ErrorBoundary>
      ) : (
        <View style={styles.waiting}>
          {hasFailed ? (
            <>
              <Text center>{t('signature.padNotLoaded')}</Text>
              <Button kind="outlined" icon="refresh" label={t('common.retry')} onPress={retry} />
            </>
          ) : (
            <Spinner />
          )}
        </View>
      )}
    </View>
  );
};

const { colors, space } = theme;

const styles = StyleSheet.create({
  pad: {
    overflow: 'hidden',
    justifyContent: 'flex-end',
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: theme.radius.lg,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  signingLine: {
    marginHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  waiting: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
  },
});

export default SignaturePad;
