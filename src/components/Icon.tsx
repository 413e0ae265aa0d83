import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import type {ReactNode} from 'react';
import {useTheme} from '../providers/ThemeProvider';
import type {ColorName} from '../theme/colors';
import type {IconName} from '../theme/icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({name, size = 20, color = 'textPrimary'}: IconProps): ReactNode {
  const {palette} = useTheme();
  return <Ionicons name={name} size={size} color={palette[color]} aria-hidden />;
}
