import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LinearGradientProps} from '../../src/services/views';

export function CssLinearGradient({colors, locations, style}: LinearGradientProps): ReactNode {
  const stops = colors.map(
    (color, index) => `${color} ${100 * (locations?.[index] ?? index / (colors.length - 1))}%`,
  );
  const gradientStyle = {flex: 1, background: `linear-gradient(${stops.join()})`};
  return (
    <View style={[style, styles.container]}>
      <div style={gradientStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {pointerEvents: 'none'},
});
