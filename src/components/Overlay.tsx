import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  use,
  useLayoutEffect,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

const SetModalCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/**
 * Hides its children from screen readers while an `Overlay` is modal. `aria-modal` cannot do that,
 * because a native `View` ignores it.
 */
export function OverlayHost({children}: PropsWithChildren): ReactNode {
  const [modalCount, setModalCount] = useState(0);
  const isHidden = modalCount > 0;
  return (
    <SetModalCountContext value={setModalCount}>
      <Portal.Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={isHidden}
          importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </SetModalCountContext>
  );
}

interface OverlayProps extends PropsWithChildren {
  isModal: boolean;
}

/** Renders its children above those of the `OverlayHost`. */
export function Overlay({isModal, children}: OverlayProps): ReactNode {
  const setModalCount = use(SetModalCountContext);
  useLayoutEffect(() => {
    if (!isModal) {
      return undefined;
    }
    setModalCount(count => count + 1);
    return () => setModalCount(count => count - 1);
  }, [isModal, setModalCount]);
  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
