import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {fitRect, type Size} from '../../project/geometry';
import {computeShareLayout, type ShareOptions} from '../../project/shareFormat';
import {useTheme} from '../../providers/ThemeProvider';
import {BACKGROUND_COLORS, IMAGE_SHADOW} from '../../renderer/drawShareImage';
import {SHARE_BACKGROUND_NAMES, SHARE_FORMAT_NAMES} from '../../text/shareText';
import {RADIUS} from '../../theme/layout';
import type {SharePreviewParts} from '../../workflows/images/renderShareImage';

interface SharePreviewProps {
  parts: SharePreviewParts;
  options: ShareOptions;
  bounds: Size;
}

/** Composes the shared image from views, so that it follows `options` at once. */
export function SharePreview({parts, options, bounds}: SharePreviewProps): ReactNode {
  const {palette} = useTheme();
  const {format, background} = options;
  const {canvasSize, imageRect} = computeShareLayout(parts.imageSize, format);
  const {width, height} = fitRect(canvasSize, bounds);
  const scale = width / canvasSize.width;
  const imageSize = {width: imageRect.width * scale, height: imageRect.height * scale};
  const {color, offsetY, blurSigma} = IMAGE_SHADOW;
  const hasCanvas = format !== 'full';
  const label = hasCanvas
    ? `${SHARE_FORMAT_NAMES[format]}, ${SHARE_BACKGROUND_NAMES[background]}`
    : SHARE_FORMAT_NAMES[format];

  return (
    <View
      accessible
      role="img"
      aria-label={`Preview: ${label}`}
      style={[styles.container, {width, height}]}
    >
      {hasCanvas && (
        <View
          style={[
            styles.canvas,
            {borderColor: palette.border},
            background !== 'blur' && {backgroundColor: BACKGROUND_COLORS[background]},
          ]}
        >
          {background === 'blur' && (
            <Image source={{uri: parts.backdropUri}} style={styles.backdrop} />
          )}
        </View>
      )}
      <View style={{boxShadow: `0 ${offsetY * width}px ${2 * blurSigma * width}px ${color}`}}>
        <Image source={{uri: parts.thumbnailUri}} style={imageSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
  canvas: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.badge,
    borderWidth: 1,
    overflow: 'hidden',
  },
  backdrop: {width: '100%', height: '100%'},
});
