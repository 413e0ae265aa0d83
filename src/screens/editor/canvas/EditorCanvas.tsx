import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Pulse} from '../../../components/Pulse';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {useStableValue} from '../../../hooks/useStableValue';
import {RADIUS, SPACING} from '../../../theme/layout';
import {HEADER_HEIGHT} from '../EditorHeader';
import type {EditSession} from '../useEditSession';
import {InteractiveScene} from './InteractiveScene';
import type {Scenes} from './useScenes';

/** A sheet that leaves less than this covers the rest of the picture. */
const MIN_VIEW_HEIGHT = 72;

interface EditorCanvasProps {
  session: EditSession;
  scenes: Scenes | null;
  isProcessing: boolean;
  isApproximate: boolean;
}

/** The area between the header and the dock. The picture shrinks to stay above a tool sheet. */
export function EditorCanvas({
  session,
  scenes,
  isProcessing,
  isApproximate,
}: EditorCanvasProps): ReactNode {
  const [areaSize, handleLayout] = useLayoutSize();
  const areaTop = useSafeAreaInsets().top + HEADER_HEIGHT;
  const maxHeight = Math.max((session.sheetTop ?? Infinity) - areaTop, MIN_VIEW_HEIGHT);
  const viewSize = useStableValue(
    areaSize && {...areaSize, height: Math.min(areaSize.height, maxHeight)},
  );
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
