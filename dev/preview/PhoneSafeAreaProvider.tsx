import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaFrameContext, SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {useLayoutSize} from '../../src/hooks/useLayoutSize';

const NOTCHED_PHONE_MIN_HEIGHT = 750;
const NOTCHED_PHONE_INSETS = {top: 50, right: 0, bottom: 28, left: 0};
const SMALL_PHONE_INSETS = {top: 24, right: 0, bottom: 0, left: 0};

/** Provides the insets of a phone of the preview's height, because a browser reports none. */
export function PhoneSafeAreaProvider({children}: PropsWithChildren): ReactNode {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={styles.container}>
      {size && (
        <SafeAreaFrameContext value={{x: 0, y: 0, ...size}}>
          <SafeAreaInsetsContext
            value={
              size.height < NOTCHED_PHONE_MIN_HEIGHT ? SMALL_PHONE_INSETS : NOTCHED_PHONE_INSETS
            }
          >
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
