import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {getErrorMessage} from '../../text/errorMessages';

interface FieldErrorProps {
  error: unknown;
}

export function FieldError({error}: FieldErrorProps): ReactNode {
  const {title, detail} = getErrorMessage(error);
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
