import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Handles Android's back button while the component is mounted. The latest mount wins. */
export function useBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(() => {
    onPress();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}
