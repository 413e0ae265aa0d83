import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {SIZE, SPACING} from '../../../theme/layout';

interface CropHeaderProps {
  title: string;
  isBusy?: boolean;
  onCancel: () => void;
  onDone: () => void;
}

export function CropHeader({title, isBusy, onCancel, onDone}: CropHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        <Button
          label="Cancel"
          variant="text"
          isCompact
          onPress={onCancel}
          style={styles.cancelButton}
        />
      </View>
      <AppText variant="subheading" role="heading">
        {title}
      </AppText>
      <View style={styles.trailing}>
        <Button label="Done" isCompact isBusy={isBusy} onPress={onDone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
  },
  leading: {flex: 1, alignItems: 'flex-start'},
  trailing: {flex: 1, alignItems: 'flex-end'},
  cancelButton: {marginLeft: -10},
});
