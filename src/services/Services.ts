import type {ComponentType, PropsWithChildren} from 'react';
import type {Billing} from './Billing';
import type {Camera} from './Camera';
import type {FileStorage} from './FileStorage';
import type {ImageResizer, PhotoPicker, PictureEncoder, ViewCapture} from './imaging';
import type {KeyValueStorage} from './KeyValueStorage';
import type {Gallery, Haptics, Logger, NetworkStatus, ShareSheet, SystemSettings} from './system';
import type {AdBannerProps, DatePickerProps, LinearGradientProps} from './views';

/** Everything that the app needs from its platform. An entry point passes it to `<App>`. */
export interface Services {
  apiBaseUrl: string;
  appVersion: string;
  sendRequest: (request: Request) => Promise<Response>;
  billing: Billing;
  camera: Camera;
  fileStorage: FileStorage;
  gallery: Gallery;
  haptics: Haptics;
  imageResizer: ImageResizer;
  keyValueStorage: KeyValueStorage;
  logger: Logger;
  networkStatus: NetworkStatus;
  photoPicker: PhotoPicker;
  pictureEncoder: PictureEncoder;
  shareSheet: ShareSheet;
  systemSettings: SystemSettings;
  viewCapture: ViewCapture;
  AdBanner: ComponentType<AdBannerProps>;
  DatePicker: ComponentType<DatePickerProps>;
  LinearGradient: ComponentType<LinearGradientProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}
