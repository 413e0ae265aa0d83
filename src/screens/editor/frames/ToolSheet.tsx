import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, SINGLE_LINE} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {SPACING} from '../../../theme/layout';

/** With the handle and the padding, the sheet is as tall as the dock and the options row. */
const CONTENT_HEIGHT = 260;

interface ToolSheetProps extends PropsWithChildren {
  title: string;
  isVisible: boolean;
  onClose: () => void;
}

/** A sheet that covers only the dock, so that each change shows on the photo at once. */
export function ToolSheet({title, isVisible, onClose, children}: ToolSheetProps): ReactNode {
  return (
    <Sheet label={title} variant="tool" isVisible={isVisible} onClose={onClose}>
      <View style={styles.content}>
        <View style={styles.header}>
          <AppText variant="heading" role="heading" {...SINGLE_LINE} style={styles.title}>
            {title}
          </AppText>
          <Button label="Done" variant="link" isCompact onPress={onClose} style={styles.done} />
        </View>
        {children}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {minHeight: CONTENT_HEIGHT, gap: 6},
  header: {flexDirection: 'row', alignItems: 'center', marginBottom: -SPACING.xs},
  title: {flex: 1},
  done: {marginRight: -SPACING.lg},
});
