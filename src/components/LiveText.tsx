import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, TextInput, type TextStyle} from 'react-native';
import Animated, {type DerivedValue, useAnimatedProps} from 'react-native-reanimated';
import {useTheme} from '../providers/ThemeProvider';
import type {ColorName} from '../theme/colors';
import {MAX_CONTROL_FONT_SCALE, TEXT_STYLES, type TextVariant} from '../theme/typography';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface LiveTextProps {
  text: DerivedValue<string>;
  variant: TextVariant;
  color?: ColorName;
  /** Must set the width, because the text changes without a layout pass. */
  style: StyleProp<TextStyle>;
}

/** Text that the UI thread updates. Only a TextInput takes its text as an animatable prop. */
export function LiveText({text, variant, color = 'textPrimary', style}: LiveTextProps): ReactNode {
  const {palette} = useTheme();
  const animatedProps = useAnimatedProps(() => ({text: text.get(), defaultValue: text.get()}));
  return (
    <AnimatedTextInput
      aria-hidden
      readOnly
      animatedProps={animatedProps}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={[styles.text, TEXT_STYLES[variant], {color: palette[color]}, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: {minWidth: 0, padding: 0, textAlign: 'center', pointerEvents: 'none'},
});
