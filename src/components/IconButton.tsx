import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../providers/ThemeProvider';
import type {ColorName} from '../theme/colors';
import type {IconName} from '../theme/icons';
import {RADIUS} from '../theme/layout';
import {Icon} from './Icon';
import {PressableScale, type PressableScaleProps} from './PressableScale';

interface IconButtonProps extends Omit<PressableScaleProps, 'children'> {
  icon: IconName;
  label: string;
  iconSize?: number;
  color?: ColorName;
  fill?: ColorName;
}

export function IconButton({
  icon,
  label,
  iconSize = 22,
  color,
  fill,
  style,
  ...pressableProps
}: IconButtonProps): ReactNode {
  const {palette} = useTheme();
  return (
    <PressableScale
      {...pressableProps}
      aria-label={label}
      style={[styles.button, fill && {backgroundColor: palette[fill]}, style]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill},
});
