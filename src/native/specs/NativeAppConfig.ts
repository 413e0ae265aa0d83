import {type TurboModule, TurboModuleRegistry} from 'react-native';

/** Values that Xcode or Gradle fixed at build time. A URL that was not set is empty. */
type AppConfig = {
  apiBaseUrl: string;
  adTagUrl: string;
  appVersion: string;
};

export interface Spec extends TurboModule {
  getConfig(): AppConfig;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AppConfig');
