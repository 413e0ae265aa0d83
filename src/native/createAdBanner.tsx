import type {ComponentType, ReactNode} from 'react';
import type {AdBannerProps} from '../services/views';
import NativeAdBanner from './specs/AdBannerNativeComponent';

/** The returned component renders nothing when `adTagUrl` is empty. */
export function createAdBanner(adTagUrl: string): ComponentType<AdBannerProps> {
  return function AdBanner({style, onLoad, onError}: AdBannerProps): ReactNode {
    if (!adTagUrl) {
      return null;
    }
    return (
      <NativeAdBanner
        adTagUrl={adTagUrl}
        style={style}
        onAdLoad={() => onLoad()}
        onAdError={() => onError()}
      />
    );
  };
}
