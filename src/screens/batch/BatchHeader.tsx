import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {AppText} from '../../components/AppText';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {type Batch, getBatchPhase, IN_PROGRESS_STATUSES, listItemIds} from '../../project/batch';
import {useTheme} from '../../providers/ThemeProvider';
import {describeBatch} from '../../text/batchText';
import {RADIUS, SPACING} from '../../theme/layout';
import {MOTION} from '../../theme/motion';

interface BatchHeaderProps {
  batch: Batch;
}

function BatchProgressBar({batch}: BatchHeaderProps): ReactNode {
  const {palette} = useTheme();
  const itemCount = batch.items.length;
  const endedCount = itemCount - listItemIds(batch, IN_PROGRESS_STATUSES).length;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${(100 * endedCount) / itemCount}%`, {duration: MOTION.cardDurationMs}),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Progress"
      aria-valuemin={0}
      aria-valuemax={itemCount}
      aria-valuenow={endedCount}
      style={[styles.track, {backgroundColor: palette.track}]}
    >
      <Animated.View style={[styles.fill, {backgroundColor: palette.accent}, fillStyle]} />
    </View>
  );
}

export function BatchHeader({batch}: BatchHeaderProps): ReactNode {
  const {title, detail} = describeBatch(batch);
  useAnnouncement(`${title}. ${detail}`);
  return (
    <View style={styles.header}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary">{detail}</AppText>
      {getBatchPhase(batch) === 'running' && <BatchProgressBar batch={batch} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: 2, marginBottom: 2},
  track: {height: 6, marginTop: SPACING.md, borderRadius: RADIUS.pill},
  fill: {height: '100%', borderRadius: RADIUS.pill},
});
