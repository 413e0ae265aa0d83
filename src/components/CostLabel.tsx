import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../theme/colors';
import {MAX_CONTROL_FONT_SCALE, TEXT_STYLES, type TextVariant} from '../theme/typography';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface CostLabelProps {
  cost: number;
  variant: TextVariant;
  color?: ColorName;
  iconColor?: ColorName;
}

/** The credit icon and a cost, inside a control whose own label names that cost. */
export function CostLabel({
  cost,
  variant,
  color,
  iconColor = 'creditIcon',
}: CostLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name="sparkles" size={TEXT_STYLES[variant].fontSize - 1} color={iconColor} />
      <AppText variant={variant} color={color} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {cost}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 3},
});
