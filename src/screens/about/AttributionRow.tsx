import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {SPACING} from '../../theme/layout';
import type {Attribution} from './attributions';

interface AttributionRowProps extends Attribution {
  title: string;
  imageAsset?: number;
}

export function AttributionRow({
  title,
  author,
  license,
  imageAsset,
}: AttributionRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      {imageAsset !== undefined && <Image source={imageAsset} style={styles.thumbnail} />}
      <View style={styles.text}>
        <AppText variant="bodyMedium">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {author} · {license}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md, paddingHorizontal: 14, paddingVertical: 10},
  thumbnail: {width: 32, height: 40, borderRadius: 6},
  text: {flex: 1},
});
