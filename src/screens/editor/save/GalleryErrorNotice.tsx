import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {useAppContext} from '../../../providers/AppContextProvider';
import {getErrorMessage} from '../../../text/errorMessages';
import {SPACING} from '../../../theme/layout';

interface GalleryErrorNoticeProps {
  error: unknown;
  isSaving: boolean;
  onSave: () => void;
}

export function GalleryErrorNotice({error, isSaving, onSave}: GalleryErrorNoticeProps): ReactNode {
  const {systemSettings} = useAppContext().services;
  const {title, detail, needsSettings} = getErrorMessage(error);
  return (
    <>
      <Notice tone="error" title={title} detail={detail} />
      <View style={styles.actions}>
        {needsSettings && (
          <Button
            label="Open settings"
            variant="secondary"
            isCompact
            onPress={() => systemSettings.openAppSettings()}
            style={styles.action}
          />
        )}
        <Button
          label="Save to gallery"
          isCompact
          isBusy={isSaving}
          onPress={onSave}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: SPACING.sm},
  action: {flex: 1},
});
