import type {ReactNode} from 'react';
import {Image, StyleSheet} from 'react-native';
import {Pulse} from '../../../components/Pulse';

interface TileImageProps {
  /** Undefined while the image renders. */
  uri: string | undefined;
  /** Shows the whole image with a margin, instead of filling the tile. */
  isInset?: boolean;
}

export function TileImage({uri, isInset = false}: TileImageProps): ReactNode {
  if (!uri) {
    return <Pulse color="surface" style={styles.full} />;
  }
  return (
    <Image
      source={{uri}}
      resizeMethod="resize"
      resizeMode={isInset ? 'contain' : 'cover'}
      style={isInset ? styles.inset : styles.full}
    />
  );
}

const styles = StyleSheet.create({
  full: {width: '100%', height: '100%'},
  inset: {width: '82%', height: '82%'},
});
