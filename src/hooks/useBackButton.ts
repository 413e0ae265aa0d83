import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Handles Android's back button while mounted and enabled. The one enabled last has priority. */
export function useBackButton(onPress: () => void, isEnabled: boolean = true): void {
  const handlePress = useEffectEvent(() => {
    onPress();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, [isEnabled]);
}
