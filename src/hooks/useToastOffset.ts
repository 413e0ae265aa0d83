import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useAppContext} from '../providers/AppContextProvider';

/**
 * Shows toasts `bottomOffset` above the bottom edge while the screen is focused. A screen with a
 * heading calls this, because the default position below the header would cover it.
 */
export function useToastOffset(bottomOffset: number): void {
  const {toasts} = useAppContext().stores;
  useFocusEffect(
    useCallback(() => {
      toasts.setState({bottomOffset});
      return () => toasts.setState({bottomOffset: null});
    }, [toasts, bottomOffset]),
  );
}
