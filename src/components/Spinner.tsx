import type {ReactNode} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {useTheme} from '../providers/ThemeProvider';
import type {ColorName} from '../theme/colors';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({color = 'accent', size = 'small'}: SpinnerProps): ReactNode {
  const {palette} = useTheme();
  // ActivityIndicator does not translate `aria-hidden` to the native props.
  return (
    <View aria-hidden>
      <ActivityIndicator color={palette[color]} size={size} />
    </View>
  );
}
