import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {getPrintsTitle} from '../../text/projectText';
import {PAGE_MARGIN, SIZE, SPACING} from '../../theme/layout';

interface PrintsHeaderProps {
  hasPrints: boolean;
  /** Undefined outside selection mode. */
  selectedCount: number | undefined;
  onToggleSelection: () => void;
}

export function PrintsHeader({
  hasPrints,
  selectedCount,
  onToggleSelection,
}: PrintsHeaderProps): ReactNode {
  const isSelecting = selectedCount !== undefined;
  return (
    <View style={styles.header}>
      <AppText variant="title" role="heading" aria-live="polite" style={styles.title}>
        {getPrintsTitle(selectedCount)}
      </AppText>
      {(hasPrints || isSelecting) && (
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
  title: {flex: 1},
  button: {paddingHorizontal: PAGE_MARGIN},
});
