import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useLayoutSize} from '../hooks/useLayoutSize';
import {SIZE} from '../theme/layout';
import {AppText} from './AppText';
import {TILE_PITCH, useTileRingHeight} from './Tile';

const EDGE_PADDING = 10;
/** An exactly centred tile leaves only whole tiles in view, and the strip then looks complete. */
const CENTER_OFFSET = 24;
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

interface ItemLayout {
  index: number;
  offset: number;
  length: number;
  isHeading: boolean;
}

function listItemLayouts(items: ReactElement[]): ItemLayout[] {
  const layouts: ItemLayout[] = [];
  let offset = EDGE_PADDING;
  for (const [index, item] of items.entries()) {
    const isHeading = item.type === TileStripHeading;
    const length = isHeading ? HEADING_WIDTH : TILE_PITCH;
    layouts.push({index, offset, length, isHeading});
    offset += length;
  }
  return layouts;
}

interface TileStripProps extends PropsWithChildren {
  /** The index of the tile to keep near the centre, or -1 for none. It does not count headings. */
  selectedIndex?: number;
  /** Later children are mounted only while they are near the viewport. The default is all. */
  initialItemCount?: number;
}

export function TileStrip({
  selectedIndex = -1,
  initialItemCount,
  children,
}: TileStripProps): ReactNode {
  const listRef = useRef<FlatList<ReactElement>>(null);
  const [size, handleLayout] = useLayoutSize();
  const isMotionReduced = useReducedMotion();
  const width = size?.width;
  const items = Children.toArray(children).filter(isValidElement);
  const layouts = listItemLayouts(items);
  const selectedOffset = layouts.filter(layout => !layout.isHeading)[selectedIndex]?.offset;

  useEffect(() => {
    if (width && selectedOffset !== undefined) {
      listRef.current?.scrollToOffset({
        offset: Math.max(selectedOffset + (TILE_PITCH - width) / 2 - CENTER_OFFSET, 0),
        animated: !isMotionReduced,
      });
    }
  }, [selectedOffset, width, isMotionReduced]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={items}
      renderItem={({item}) => item}
      getItemLayout={(_items, index) => layouts[index]!}
      initialNumToRender={initialItemCount ?? items.length}
      windowSize={MOUNTED_VIEWPORT_COUNT}
      showsHorizontalScrollIndicator={false}
      onLayout={handleLayout}
      style={styles.strip}
      contentContainerStyle={styles.content}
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
