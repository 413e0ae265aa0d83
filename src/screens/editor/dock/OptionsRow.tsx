import isEqual from 'fast-deep-equal';
import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconChip} from '../../../components/Chip';
import {getEditState, UNEDITED_STATE} from '../../../project/editState';
import {SPACING} from '../../../theme/layout';
import type {EditSession} from '../useEditSession';

export const OPTIONS_ROW_HEIGHT = 54;

interface OptionsRowProps extends PropsWithChildren {
  session: EditSession;
}

/** The row above the dock: the tool's options as `children`, and the compare button. */
export function OptionsRow({
  session: {project, isComparing},
  children,
}: OptionsRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.options}>{children}</View>
      {!isEqual(getEditState(project), UNEDITED_STATE) && (
        <IconChip
          icon="contrast"
          label="Hold to compare"
          onPressIn={() => isComparing.set(true)}
          onPressOut={() => isComparing.set(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: OPTIONS_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  options: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
});
