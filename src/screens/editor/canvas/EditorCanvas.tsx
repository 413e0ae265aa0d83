import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Pulse} from '../../../components/Pulse';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {RADIUS, SPACING} from '../../../theme/layout';
import type {EditSession} from '../useEditSession';
import {InteractiveScene} from './InteractiveScene';
import type {Scenes} from './useScenes';

interface EditorCanvasProps {
  session: EditSession;
  scenes: Scenes | null;
  isProcessing: boolean;
  isApproximate: boolean;
}

/** The area between the header and the dock. */
export function EditorCanvas({
  session,
  scenes,
  isProcessing,
  isApproximate,
}: EditorCanvasProps): ReactNode {
  const [viewSize, handleLayout] = useLayoutSize();
  return (
    <View testID="canvas-area" onLayout={handleLayout} style={styles.area}>
      {scenes && viewSize ? (
        <InteractiveScene
          session={session}
          scenes={scenes}
          viewSize={viewSize}
          isProcessing={isProcessing}
          isApproximate={isApproximate}
        />
      ) : (
        <Pulse color="surface" style={styles.skeleton} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1, overflow: 'hidden'},
  skeleton: {flex: 1, margin: SPACING.md, borderRadius: RADIUS.card},
});
