import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import {FlatList, ScrollView, type ScrollViewProps, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useLayoutSize} from '../hooks/useLayoutSize';
import {SIZE} from '../theme/layout';
import {AppText} from './AppText';
import {TILE_PITCH, useTileRingHeight} from './Tile';

const EDGE_PADDING = 10;
/** An exactly centred tile leaves only whole tiles in view, and the strip then looks complete. */
const CENTER_OFFSET = 24;
/** About the width of a phone. */
const INITIAL_TILE_COUNT = 5;
const MOUNTED_VIEWPORT_COUNT = 3;

const HEADING_WIDTH = 22;
const HEADING_LENGTH = SIZE.tileHeight + 8;

/** Names the tiles that follow it. It must be a direct child of the `TileStrip`. */
export function TileStripHeading({title}: {title: string}): ReactNode {
  const height = useTileRingHeight();
  return (
    <View style={[styles.heading, {height}]}>
      <AppText
        variant="overline"
        role="heading"
        color="textSecondary"
        align="center"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.headingText}
      >
        {title}
      </AppText>
    </View>
  );
}

/** `tileIndex` does not count headings. Returns undefined when there is no such tile. */
function computeTileCenter(children: ReactNode, tileIndex: number): number | undefined {
  const tileCenters: number[] = [];
  let x = EDGE_PADDING;
  for (const child of Children.toArray(children)) {
    const isHeading = isValidElement(child) && child.type === TileStripHeading;
    if (!isHeading) {
      tileCenters.push(x + TILE_PITCH / 2);
    }
    x += isHeading ? HEADING_WIDTH : TILE_PITCH;
  }
  return tileCenters[tileIndex];
}

interface TileStripProps extends PropsWithChildren {
  /** The index of the tile to keep near the centre, or -1 for none. */
  selectedIndex?: number;
}

/** Returns the props of a strip's scroll view, and calls `scrollTo` to centre the selected tile. */
function useStripProps(
  {selectedIndex = -1, children}: TileStripProps,
  scrollTo: (offset: number, animated: boolean) => void,
): ScrollViewProps {
  const [size, handleLayout] = useLayoutSize();
  const isMotionReduced = useReducedMotion();
  const width = size?.width;
  const tileCenterX = computeTileCenter(children, selectedIndex);
  const scrollToOffset = useEffectEvent((offset: number) => scrollTo(offset, !isMotionReduced));

  useEffect(() => {
    if (width && tileCenterX !== undefined) {
      scrollToOffset(Math.max(tileCenterX - width / 2 - CENTER_OFFSET, 0));
    }
  }, [tileCenterX, width]);

  return {
    horizontal: true,
    showsHorizontalScrollIndicator: false,
    onLayout: handleLayout,
    style: styles.strip,
    contentContainerStyle: styles.content,
  };
}

export function TileStrip(props: TileStripProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const stripProps = useStripProps(props, (x, animated) =>
    scrollViewRef.current?.scrollTo({x, animated}),
  );
  return (
    <ScrollView ref={scrollViewRef} {...stripProps}>
      {props.children}
    </ScrollView>
  );
}

/** Mounts only the tiles near the viewport. It takes no headings. */
export function VirtualizedTileStrip(
  props: TileStripProps & {children: ReactElement[]},
): ReactNode {
  const listRef = useRef<FlatList<ReactElement>>(null);
  const stripProps = useStripProps(props, (offset, animated) =>
    listRef.current?.scrollToOffset({offset, animated}),
  );
  return (
    <FlatList
      ref={listRef}
      {...stripProps}
      data={props.children}
      renderItem={({item}) => item}
      getItemLayout={(_tiles, index) => ({
        index,
        offset: EDGE_PADDING + index * TILE_PITCH,
        length: TILE_PITCH,
      })}
      initialNumToRender={INITIAL_TILE_COUNT}
      windowSize={MOUNTED_VIEWPORT_COUNT}
    />
  );
}

const styles = StyleSheet.create({
  heading: {width: HEADING_WIDTH, alignItems: 'center', justifyContent: 'center'},
  headingText: {
    position: 'absolute',
    width: HEADING_LENGTH,
    maxWidth: HEADING_LENGTH,
    fontSize: 10,
    transform: [{rotate: '-90deg'}],
  },
  strip: {flexGrow: 0},
  content: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: EDGE_PADDING},
});
