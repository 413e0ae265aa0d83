import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import NativeLinearGradient from 'react-native-linear-gradient';
import type {LinearGradientProps} from '../services/views';

/** The library's Android view ignores `pointerEvents`, so a `View` wraps it. */
export function LinearGradient({colors, locations, style}: LinearGradientProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      <NativeLinearGradient colors={colors} locations={locations} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {overflow: 'hidden', pointerEvents: 'none'},
});
