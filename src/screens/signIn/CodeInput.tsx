import {type ReactNode, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {useTheme} from '../../providers/ThemeProvider';
import {FIXED_COLORS} from '../../theme/colors';
import {RADIUS, SPACING} from '../../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../../theme/typography';
import {CODE_LENGTH} from '../../workflows/account/signInInput';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/**
 * One invisible field over a box per digit, so that autofill, paste and screen readers work as in
 * any field. It has no `maxLength`, which would truncate a pasted code that contains spaces.
 */
export function CodeInput({code, isInvalid, onChangeText}: CodeInputProps): ReactNode {
  const {palette} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.row}>
        {Array.from({length: CODE_LENGTH}, (_value, index) => (
          <Card
            key={index}
            style={[
              styles.box,
              {borderColor: isInvalid ? palette.error : palette.track},
              isFocused &&
                index === code.length && [styles.activeBox, {borderColor: palette.textPrimary}],
            ]}
          >
            <AppText variant="title" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {code[index]}
            </AppText>
          </Card>
        ))}
      </View>
      <TextInput
        aria-label="Six-digit code"
        value={code}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  box: {
    width: `${100 / CODE_LENGTH}%`,
    height: 62,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  activeBox: {borderWidth: 2},
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: {opacity: 0.02, color: FIXED_COLORS.overlayTransparent},
});
