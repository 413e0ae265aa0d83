import type {ReactNode} from 'react';
import {StyleSheet, Text, type TextProps, type TextStyle} from 'react-native';
import {useTheme} from '../providers/ThemeProvider';
import type {ColorName} from '../theme/colors';
import {MAX_CONTROL_FONT_SCALE, TEXT_STYLES, type TextVariant} from '../theme/typography';

/** Props for text in a control of fixed height: it shrinks instead of wrapping. */
export const SINGLE_LINE = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const {palette} = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        {color: palette[color], textAlign: align},
        textProps.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Text wraps within its row. All three values are explicit, because their defaults differ
  // between Yoga and CSS.
  text: {flexShrink: 1, minWidth: 0, minHeight: 0},
  // Shrinking does not scale `lineHeight`. In a frame that rounds to less than the height of its
  // lines, no font size would fit, and both platforms would draw the text at 4 pt.
  fitted: {lineHeight: undefined, includeFontPadding: false},
});
