import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useAppContext} from '../providers/AppContextProvider';

/**
 * Shows toasts `bottomOffset` above the bottom edge while the screen is focused. Null keeps the
 * default position below the header, where a toast would cover a heading or a small photo.
 */
export function useToastOffset(bottomOffset: number | null): void {
  const {toasts} = useAppContext().stores;
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      const setOffset = (): void => toasts.setState({bottomOffset});
      setOffset();
      // A pushed screen mounts before the blur of the previous screen, which resets the offset.
      const unsubscribe = navigation.addListener('focus', setOffset);
      return () => {
        unsubscribe();
        toasts.setState({bottomOffset: null});
      };
    }, [navigation, toasts, bottomOffset]),
  );
}
