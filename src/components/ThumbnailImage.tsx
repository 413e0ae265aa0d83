import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import type {Thumbnail} from '../hooks/useThumbnail';
import {fitRect, type Size} from '../project/geometry';
import {useTheme} from '../providers/ThemeProvider';
import {Icon} from './Icon';
import {Pulse} from './Pulse';

interface ThumbnailImageProps {
  thumbnail: Thumbnail;
  size: Size;
  borderRadius: number;
  /** With a padding the whole picture shows inside the tile. Without one it fills the tile. */
  padding?: number;
}

/** A tile with a project's picture, its skeleton, or an icon when there is no picture. */
export function ThumbnailImage({
  thumbnail,
  size,
  borderRadius,
  padding,
}: ThumbnailImageProps): ReactNode {
  const {palette} = useTheme();
  const tileStyle = [styles.tile, size, {borderRadius, backgroundColor: palette.tileSurface}];
  if (thumbnail.status === 'loading') {
    return <Pulse style={tileStyle} />;
  }
  if (thumbnail.status !== 'ready') {
    const icon = thumbnail.status === 'unreadable' ? 'alert-circle-outline' : 'image-outline';
    return (
      <View style={tileStyle}>
        <Icon name={icon} size={Math.min(size.width / 2, 36)} color="textSecondary" />
      </View>
    );
  }
  const {width, height} =
    padding === undefined
      ? size
      : fitRect(thumbnail.size, {
          width: size.width - 2 * padding,
          height: size.height - 2 * padding,
        });
  return (
    <View style={tileStyle}>
      <View style={{boxShadow: `0 3px 8px ${palette.shadow}`}}>
        <Image testID="thumbnail" source={{uri: thumbnail.uri}} style={{width, height}} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
