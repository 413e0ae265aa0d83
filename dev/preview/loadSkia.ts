import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';

const canvasKitUrl = new URL(
  '../../node_modules/canvaskit-wasm/bin/full/canvaskit.wasm',
  import.meta.url,
);

/** Skia reads the CanvasKit global when it is imported, so import the app only afterwards. */
export function loadSkia(): Promise<void> {
  return LoadSkiaWeb({locateFile: () => canvasKitUrl.href});
}
