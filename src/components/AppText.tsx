import type {ReactNode} from 'react';
import {Text, type TextProps, type TextStyle} from 'react-native';
import {useTheme} from '../providers/ThemeProvider';
import type {ColorName} from '../theme/colors';
import {TEXT_STYLES, type TextVariant} from '../theme/typography';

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
      style={[TEXT_STYLES[variant], {color: palette[color], textAlign: align}, style]}
    />
  );
}
