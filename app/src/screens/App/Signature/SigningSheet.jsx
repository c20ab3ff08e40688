import { useFormikContext } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { isOpen } from '../../../../../domain/orderStatus.js';
import { signatureCovers } from '../../../../../domain/signature.js';
import Button from '../../../components/atoms/Button';
import TapShield from '../../../components/atoms/TapShield';
import EmptyState from '../../../components/molecules/EmptyState';
import FormSubmit from '../../../components/molecules/form/FormSubmit';
import FormText from '../../../components/molecules/form/FormText';
import SignaturePad from '../../../components/organisms/SignaturePad/SignaturePad';
import layoutStyles from '../../../styles/layoutStyles';
import theme from '../../../themes/theme';
import CustomerCopy from './CustomerCopy';
import useInk from './useInk';

// A phone on its side has no room for anything above the pad.
const SIDE_BY_SIDE_UNDER = 500;
// Under this height the pad would leave room for a line or two, so reading is a step of its own.
const READ_FIRST_UNDER = 700;
const PAD_SHARE_OF_HEIGHT = 0.3;

/** What the customer reads, the name field, the pad and its two buttons. The pad never scrolls. */
const SigningSheet = ({ order, padRef, onSaveNote }) => {
  const { t } = useTranslation();
  const { width, height, fontScale } = useWindowDimensions();
  const { values, setFieldValue, isSubmitting, status, submitCount } = useFormikContext();
  const pad = useInk(order);
  const reading = useRef(null);
  const [isTyping, setTyping] = useState(false);
  // Settled once, since a keyboard changes the height.
  const [readsFirst] = useState(height / fontScale < READ_FIRST_UNDER);
  const [readDigest, setReadDigest] = useState(null);
  const isSideBySide = width > height && height < SIDE_BY_SIDE_UNDER;

  // Where room is short, the name field follows the keyboard or its error into sight.
  const showName = () => {
    if (isTyping || submitCount > 0) reading.current.scrollToEnd({ animated: false });
  };

  if (order.status !== 'in_progress' && !isSubmitting && !status?.isSaved) {
    const reason = isOpen(order) ? 'order_not_started' : 'order_closed';
    return <EmptyState icon="draw" title={t(`problems.${reason}`)} />;
  }

  const copy = { order, onSaveNote: pad.ink ? undefined : onSaveNote };
  if (readsFirst && !isSubmitting && !signatureCovers(readDigest, order)) {
    return (
      <View style={[styles.sheet, layoutStyles.column]}>
        <CustomerCopy {...copy} />
        <Button
          icon="draw"
          label={t('signature.continue')}
          onPress={() => setReadDigest(order.digest)}
        />
      </View>
    );
  }

  return (
    <View style={[styles.sheet, isSideBySide ? styles.sideBySide : layoutStyles.column]}>
      <ScrollView
        ref={reading}
        keyboardShouldPersistTaps="handled"
        onLayout={showName}
        onContentSizeChange={showName}
        style={styles.reading}
        contentContainerStyle={styles.readingContent}
      >
        <CustomerCopy {...copy} onUnfold={readsFirst && (() => setReadDigest(null))} />
        <View>
          <FormText
            name="signer_name"
            label={t('signature.name')}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            onFocus={() => setTyping(true)}
            onBlur={() => setTyping(false)}
          />
          {values.signer_name === '' && (
            <Button
              kind="text"
              icon="account-arrow-up"
              label={t('signature.useName', { name: order.customer.name })}
              onPress={() => setFieldValue('signer_name', order.customer.name)}
              style={styles.offer}
            />
          )}
        </View>
      </ScrollView>
      <View style={[styles.signing, isSideBySide && styles.signingBeside]}>
        <SignaturePad
          ref={padRef}
          {...pad}
          style={
            isSideBySide
              ? layoutStyles.fill
              : [styles.pad, { height: height * PAD_SHARE_OF_HEIGHT }]
          }
        />
        <View style={styles.buttons}>
          <Button
            kind="outlined"
            icon="eraser"
            label={t('signature.clear')}
            disabled={isSubmitting}
            onPress={() => pad.onChange(() => null)}
          />
          <View style={styles.confirm}>
            <FormSubmit quiet kind="success" icon="check-bold" label={t('signature.confirm')} />
          </View>
        </View>
      </View>
      {readsFirst && <TapShield />}
    </View>
  );
};

const { space, touch } = theme;

const styles = StyleSheet.create({
  sheet: { flex: 1, gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  sideBySide: { flexDirection: 'row', gap: space.lg },
  // Wider than its content, which leaves room for the card's shadow. On a phone a ScrollView's own
  // `flexGrow` would win over a `flex`.
  reading: { flexGrow: 2, flexBasis: 0, minHeight: touch * 2.5, margin: -space.md },
  readingContent: { flexGrow: 1, gap: space.md, padding: space.md },
  offer: { alignSelf: 'flex-start', marginLeft: -space.md, marginBottom: -space.md },
  signing: { flexShrink: 1, gap: space.md },
  signingBeside: { flex: 3 },
  // The pad gives way to the keyboard instead of going behind it.
  pad: { flexShrink: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  confirm: { flexGrow: 1 },
});

export default SigningSheet;
