import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BusyOverlay} from '../../components/BusyOverlay';
import {Button} from '../../components/Button';
import {StateMessage} from '../../components/StateMessage';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useLibraryImport} from '../../hooks/useLibraryImport';
import {useAppContext} from '../../providers/AppContextProvider';
import type {IconName} from '../../theme/icons';
import {SIZE} from '../../theme/layout';
import {LensArtwork} from './LensArtwork';
import type {UnavailableStatus} from './useCameraAccess';

const MESSAGES: Record<UnavailableStatus, {icon: IconName; title: string; detail: string}> = {
  requesting: {
    icon: 'camera',
    title: 'Allow the camera',
    detail: 'See each look live as you shoot. The preview never leaves your phone.',
  },
  denied: {
    icon: 'lock-closed',
    title: 'Camera access is off',
    detail: 'To shoot with a live look, allow the camera for Safelight in Settings.',
  },
  no_device: {
    icon: 'help',
    title: 'No supported camera',
    detail: 'Every look also works on a photo from your library.',
  },
  failed: {
    icon: 'alert',
    title: "The camera isn't responding",
    detail: 'Another app may be using it. Close that app, then try again.',
  },
};

interface CameraUnavailableProps {
  status: UnavailableStatus;
  onRetry: () => void;
  onImported: (projectId: string) => void;
}

export function CameraUnavailable({
  status,
  onRetry,
  onImported,
}: CameraUnavailableProps): ReactNode {
  const {systemSettings} = useAppContext().services;
  const {pickPhoto, isImporting} = useLibraryImport();
  const paddingBottom = useSafeAreaInsets().bottom + SIZE.button;
  const {icon, title, detail} = MESSAGES[status];
  useAnnouncement(title);
  return (
    <ScrollView contentContainerStyle={[styles.content, {paddingBottom}]}>
      <StateMessage artwork={<LensArtwork badgeIcon={icon} />} title={title} detail={detail}>
        {status === 'denied' && (
          <Button label="Open settings" onPress={() => systemSettings.openAppSettings()} />
        )}
        {status === 'failed' && <Button label="Retry" onPress={onRetry} />}
        {status !== 'requesting' && (
          <Button
            label="Choose from library"
            icon="images"
            variant={status === 'no_device' ? 'primary' : 'secondary'}
            onPress={() => pickPhoto(onImported)}
          />
        )}
      </StateMessage>
      {isImporting && <BusyOverlay label="Opening your photo" />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});
