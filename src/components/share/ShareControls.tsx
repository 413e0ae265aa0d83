import {skipToken, useQuery} from '@tanstack/react-query';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {useWorkflow} from '../../hooks/useWorkflow';
import {SHARE_FORMATS, type ShareOptions} from '../../project/shareFormat';
import {useAppContext} from '../../providers/AppContextProvider';
import {formatPixelSize} from '../../text/formatting';
import {formatFailureTitle, formatShareLabel, SHARE_FORMAT_NAMES} from '../../text/shareText';
import {RADIUS, SIZE, SPACING} from '../../theme/layout';
import {renderSharePreview} from '../../workflows/images/renderShareImage';
import {logError} from '../../workflows/logError';
import {shareProjects} from '../../workflows/projects/shareProjects';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {ProjectFailureList} from '../ProjectFailureList';
import {Pulse} from '../Pulse';
import {SegmentedControl} from '../SegmentedControl';
import {BackgroundPicker} from './BackgroundPicker';
import {SharePreview} from './SharePreview';

const FORMAT_OPTIONS = SHARE_FORMATS.map(value => ({value, label: SHARE_FORMAT_NAMES[value]}));
const PREVIEW_MAX_WIDTH = 280;

interface ShareControlsProps {
  /** The preview shows the first. */
  projectIds: string[];
  /** The preview's height, as a fraction of the screen's. */
  previewHeightFraction: number;
  isSecondary?: boolean;
  /** Called after the system's share sheet, unless a project was left out. */
  onShared?: () => void;
}

/** The preview, the remembered format and background, and the Share button. */
export function ShareControls({
  projectIds,
  previewHeightFraction,
  isSecondary = false,
  onShared,
}: ShareControlsProps): ReactNode {
  const context = useAppContext();
  const options = useStore(context.stores.shareOptions);
  const bounds = {
    width: PREVIEW_MAX_WIDTH,
    height: useSafeAreaFrame().height * previewHeightFraction,
  };
  const [projectId] = projectIds;
  const {data: parts, isError} = useQuery({
    queryKey: ['sharePreview', projectId],
    queryFn: projectId ? () => renderSharePreview(context, projectId) : skipToken,
    staleTime: 'static',
    gcTime: 0,
  });
  const [currentIndex, setCurrentIndex] = useState(0);
  const shareMutation = useWorkflow(async () => {
    const failures = await shareProjects(context, projectIds, setCurrentIndex);
    if (failures.length === 0) {
      onShared?.();
    }
    return failures;
  });
  const failures = shareMutation.data ?? [];
  const count = projectIds.length;

  function changeOptions(changes: Partial<ShareOptions>): void {
    context.stores.shareOptions.saveState(changes).catch(error => logError(context, error));
  }

  return (
    <>
      {failures.length > 0 && (
        <ProjectFailureList
          title={formatFailureTitle(failures.length, count, 'shared')}
          failures={failures}
        />
      )}
      <View style={styles.previewArea}>
        <View style={[styles.centered, bounds]}>
          {parts && <SharePreview parts={parts} options={options} bounds={bounds} />}
          {!parts && !isError && <Pulse style={styles.skeleton} />}
          {!parts && isError && <Icon name="image-outline" size={36} color="textSecondary" />}
        </View>
        <View style={[styles.centered, styles.detailRow]}>
          {options.format === 'full' ? (
            <AppText variant="caption" color="textSecondary">
              {count === 1 ? parts && formatPixelSize(parts.imageSize) : 'Each at its own size'}
            </AppText>
          ) : (
            <BackgroundPicker
              selectedBackground={options.background}
              backdropUri={parts?.backdropUri}
              onSelect={background => changeOptions({background})}
            />
          )}
        </View>
        <SegmentedControl
          label="Share format"
          options={FORMAT_OPTIONS}
          selectedValue={options.format}
          onSelect={format => changeOptions({format})}
        />
      </View>
      <Button
        label={
          shareMutation.isPending && count > 1
            ? `Preparing ${currentIndex + 1} of ${count}`
            : formatShareLabel(options.format, count)
        }
        variant={isSecondary ? 'secondary' : 'primary'}
        icon="share-outline"
        isBusy={shareMutation.isPending}
        onPress={shareMutation.mutate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  previewArea: {gap: SPACING.xs},
  centered: {alignSelf: 'center', alignItems: 'center', justifyContent: 'center'},
  skeleton: {height: '100%', aspectRatio: 4 / 5, borderRadius: RADIUS.badge},
  detailRow: {minHeight: SIZE.touchTarget},
});
