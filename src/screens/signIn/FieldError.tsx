import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {ErrorMessage} from '../../text/errorMessages';

export function FieldError({title, detail}: ErrorMessage): ReactNode {
  useAnnouncement(`${title}. ${detail}`);
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle" size={18} color="error" />
      <View style={styles.text}>
        <AppText variant="captionStrong" color="error">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6},
  text: {flex: 1},
});
