import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {formatCount} from '../../text/formatting';
import {PAGE_MARGIN, SIZE, SPACING} from '../../theme/layout';

interface PrintsHeaderProps {
  savedCount: number;
  /** Undefined outside selection mode. */
  selectedCount: number | undefined;
  onToggleSelection: () => void;
}

function getTitle(selectedCount: number | undefined): string {
  if (selectedCount === undefined) {
    return 'Prints';
  }
  return selectedCount === 0 ? 'Select prints' : `${selectedCount} selected`;
}

export function PrintsHeader({
  savedCount,
  selectedCount,
  onToggleSelection,
}: PrintsHeaderProps): ReactNode {
  const isSelecting = selectedCount !== undefined;
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText variant="title" role="heading" aria-live="polite">
          {getTitle(selectedCount)}
        </AppText>
        {savedCount > 0 && !isSelecting && (
          <AppText variant="caption" color="textSecondary">
            {formatCount(savedCount, 'print')}
          </AppText>
        )}
      </View>
      {(savedCount > 0 || isSelecting) && (
        <Button
          label={isSelecting ? 'Cancel' : 'Select'}
          variant="link"
          isCompact
          onPress={onToggleSelection}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: SPACING.xs,
    paddingLeft: PAGE_MARGIN,
  },
  text: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10},
  button: {paddingHorizontal: PAGE_MARGIN},
});
