import {
  codegenNativeComponent,
  type CodegenTypes,
  type HostComponent,
  type ViewProps,
} from 'react-native';

/** The events are not named `onLoad` and `onError`, which React Native registers for `Image`. */
interface NativeProps extends ViewProps {
  adTagUrl: string;
  onAdLoad?: CodegenTypes.DirectEventHandler<null>;
  onAdError?: CodegenTypes.DirectEventHandler<null>;
}

export default codegenNativeComponent<NativeProps>('AdBanner') as HostComponent<NativeProps>;
