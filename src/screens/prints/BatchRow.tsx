import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {PressableScale} from '../../components/PressableScale';
import {useBatchThumbnail} from '../../hooks/useBatchThumbnail';
import type {Batch} from '../../project/batch';
import {describeBatch} from '../../text/batchText';
import {GRID_GAP, SPACING} from '../../theme/layout';
import {ThumbnailRow} from './ThumbnailRow';

interface BatchRowProps {
  batch: Batch;
}

/** Opens a batch that the user has not closed. */
export function BatchRow({batch}: BatchRowProps): ReactNode {
  const navigation = useNavigation();
  const thumbnail = useBatchThumbnail(batch);
  const {title, detail} = describeBatch(batch);
  return (
    <Card style={styles.card}>
      <PressableScale
        aria-label={`${title}. ${detail}`}
        onPress={() => navigation.navigate('Batch')}
        style={styles.button}
      >
        <ThumbnailRow thumbnail={thumbnail} title={title} detail={detail}>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </ThumbnailRow>
      </PressableScale>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {margin: GRID_GAP / 2},
  button: {paddingRight: SPACING.sm},
});
