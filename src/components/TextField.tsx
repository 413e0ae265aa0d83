import type {ReactNode} from 'react';
import {Platform, StyleSheet, TextInput, type TextInputProps, View} from 'react-native';
import {useTheme} from '../providers/ThemeProvider';
import {RADIUS, SIZE, SPACING} from '../theme/layout';
import {FONT_FAMILIES} from '../theme/typography';
import {AppText} from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shown opposite the label, for example a character count. */
  hint?: string;
  /** Shown under the field. */
  errorText?: string;
  /** Marks the field when its error is shown elsewhere. */
  isInvalid?: boolean;
}

/**
 * A labelled single-line input. In a `Sheet`, keep the text's state inside the sheet: a
 * `value` from outside arrives one render late, which moves the caret.
 */
export function TextField({
  label,
  hint,
  errorText,
  isInvalid = Boolean(errorText),
  ...inputProps
}: TextFieldProps): ReactNode {
  const {palette, dark: isDark} = useTheme();
  const borderColor = isInvalid ? palette.error : palette.textSecondary;
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="captionStrong" color="textSecondary" aria-hidden>
          {label}
        </AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={palette.textSecondary}
        // Android draws the highlight in exactly this colour. iOS makes it translucent.
        selectionColor={Platform.OS === 'android' ? palette.track : palette.accent}
        selectionHandleColor={palette.accent}
        cursorColor={palette.accent}
        {...inputProps}
        style={[
          styles.input,
          {borderColor, color: palette.textPrimary, backgroundColor: palette.surface},
        ]}
      />
      {errorText !== undefined && (
        <AppText variant="caption" color="error" role="alert">
          {errorText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  labelRow: {flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm},
  input: {
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.button,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
});
