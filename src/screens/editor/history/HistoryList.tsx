import {type ReactNode, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card} from '../../../components/Card';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {clamp} from '../../../project/geometry';
import type {EditHistory} from '../../../project/history';
import {describeHistory} from '../../../text/describeHistory';
import {PAGE_MARGIN, SIZE} from '../../../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../../../theme/typography';
import {HistoryRow} from './HistoryRow';

interface HistoryListProps {
  history: EditHistory;
  onSeek: (appliedOpCount: number) => void;
}

/** Lists the ops, newest first, and keeps the current one in view. */
export function HistoryList({history, onSeek}: HistoryListProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [size, handleLayout] = useLayoutSize();
  const viewHeight = size?.height;
  const rowHeight = SIZE.button * clamp(useWindowDimensions().fontScale, 1, MAX_CONTROL_FONT_SCALE);
  const currentRowY = history.redo.length * rowHeight;
  // The list opens with part of the rows above the current one in view.
  const scrollY = useRef(Math.max(currentRowY - 1.5 * rowHeight, 0));

  useEffect(() => {
    if (viewHeight) {
      const y = clamp(scrollY.current, currentRowY + rowHeight - viewHeight, currentRowY);
      scrollViewRef.current?.scrollTo({y, animated: false});
    }
  }, [currentRowY, rowHeight, viewHeight]);

  const rows = describeHistory(history).map((item, index) => (
    <HistoryRow
      key={index}
      {...item}
      stepOffset={index - history.ops.length}
      height={rowHeight}
      onPress={() => onSeek(index)}
    />
  ));
  return (
    <Card style={styles.card}>
      <ScrollView
        ref={scrollViewRef}
        testID="history-list"
        scrollEventThrottle={100}
        onLayout={handleLayout}
        onScroll={event => (scrollY.current = event.nativeEvent.contentOffset.y)}
      >
        <View style={styles.rows}>{rows.reverse()}</View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexShrink: 1, marginHorizontal: PAGE_MARGIN},
  // The card's border replaces that of the first row.
  rows: {marginTop: -1},
});
