import { memo, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, Text as NativeText } from 'react-native';
import theme from '../../themes/theme';

const BOLD_VARIANTS = ['heading', 'title', 'figure'];

/** A browser reads an alert out as it appears. VoiceOver and TalkBack have to be told. */
const AlertText = (props) => {
  const { children } = props;
  useEffect(() => {
    if (typeof children === 'string') AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return <NativeText {...props} />;
};

const Text = ({
  variant = 'body',
  bold = BOLD_VARIANTS.includes(variant),
  color = 'text',
  center,
  style,
  ...props
}) => {
  const Element = props.role === 'alert' ? AlertText : NativeText;
  return (
    <Element
      {...props}
      style={[
        styles[variant],
        bold && styles.bold,
        center && styles.center,
        inks[color] ?? { color },
        style,
      ]}
    />
  );
};

const sized = ([variant, fontSize]) => [
  variant,
  { fontSize, lineHeight: Math.round(fontSize * 1.35), fontFamily: theme.fonts.regular },
];

const styles = StyleSheet.create({
  ...Object.fromEntries(Object.entries(theme.type).map(sized)),
  bold: { fontFamily: theme.fonts.bold },
  center: { textAlign: 'center' },
});

// A browser applies these as classes, which is quicker than a style made at each render.
const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(theme.colors).map(([name, color]) => [name, { color }])),
);

export default memo(Text);
