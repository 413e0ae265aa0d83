// uuid needs this polyfill, so it is the first import.
import 'react-native-get-random-values';
import {AppRegistry, NativeModules} from 'react-native';
import {App} from '../App';
import {name as appName} from '../app.json';
import {createNativeServices} from '../src/native/createNativeServices';
import {FakeBilling} from './FakeBilling';
import {PlaceholderAdBanner} from './PlaceholderAdBanner';

const DEV_SERVER_PORT = 3000;

const metroUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const nativeServices = createNativeServices();
const services = {
  ...nativeServices,
  apiBaseUrl: `http://${metroUrl.hostname}:${DEV_SERVER_PORT}`,
  billing: new FakeBilling(nativeServices.keyValueStorage),
  AdBanner: PlaceholderAdBanner,
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
