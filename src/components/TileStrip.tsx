import {type PropsWithChildren, type ReactNode, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useLayoutSize} from '../hooks/useLayoutSize';
import {TILE_PITCH} from './Tile';

const EDGE_PADDING = 10;
/** An exactly centred tile leaves only whole tiles in view, and the strip then looks complete. */
const CENTER_OFFSET = 24;

interface TileStripProps extends PropsWithChildren {
  /** The index of the tile to keep near the centre, or -1 for none. */
  selectedIndex?: number;
}

export function TileStrip({selectedIndex = -1, children}: TileStripProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [size, handleLayout] = useLayoutSize();
  const isMotionReduced = useReducedMotion();
  const width = size?.width;

  useEffect(() => {
    if (width && selectedIndex >= 0) {
      const tileCenterX = EDGE_PADDING + (selectedIndex + 0.5) * TILE_PITCH;
      scrollViewRef.current?.scrollTo({
        x: Math.max(tileCenterX - width / 2 - CENTER_OFFSET, 0),
        animated: !isMotionReduced,
      });
    }
  }, [selectedIndex, width, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={handleLayout}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0},
  content: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: EDGE_PADDING},
});
