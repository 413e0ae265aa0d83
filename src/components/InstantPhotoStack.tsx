import type {ReactNode} from 'react';
import {Image, StyleSheet, View, type ViewStyle} from 'react-native';
import {useTheme} from '../providers/ThemeProvider';
import {FIXED_COLORS, LIGHT_PALETTE} from '../theme/colors';

function InstantPhoto({asset, style}: {asset: number | undefined; style: ViewStyle}): ReactNode {
  const {palette} = useTheme();
  return (
    <View style={[styles.card, {boxShadow: `0 8px 20px ${palette.shadow}`}, style]}>
      <View style={styles.picture}>
        {asset !== undefined && <Image source={asset} style={styles.image} />}
      </View>
    </View>
  );
}

interface InstantPhotoStackProps {
  frontAsset: number;
  leftAsset?: number;
  rightAsset?: number;
}

/** An illustration of three overlapping instant photos. A photo with no asset is blank. */
export function InstantPhotoStack({
  frontAsset,
  leftAsset,
  rightAsset,
}: InstantPhotoStackProps): ReactNode {
  return (
    <View aria-hidden style={styles.stack}>
      <InstantPhoto asset={leftAsset} style={styles.leftCard} />
      <InstantPhoto asset={rightAsset} style={styles.rightCard} />
      <InstantPhoto asset={frontAsset} style={styles.frontCard} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {width: 300, height: 182, alignItems: 'center'},
  card: {
    position: 'absolute',
    width: 128,
    height: 156,
    padding: 9,
    borderRadius: 3,
    backgroundColor: FIXED_COLORS.paper,
  },
  leftCard: {transform: [{translateX: -72}, {translateY: 10}, {rotate: '-12deg'}]},
  rightCard: {transform: [{translateX: 72}, {translateY: 10}, {rotate: '10deg'}]},
  frontCard: {transform: [{translateY: 4}, {rotate: '-1deg'}]},
  picture: {height: 114, backgroundColor: LIGHT_PALETTE.track},
  image: {width: '100%', height: '100%'},
});
