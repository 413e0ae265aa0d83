import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';
import {useTheme} from '../providers/ThemeProvider';
import type {ColorName} from '../theme/colors';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({color = 'accent', size = 'small'}: SpinnerProps): ReactNode {
  const {palette} = useTheme();
  return <ActivityIndicator color={palette[color]} size={size} aria-hidden />;
}
