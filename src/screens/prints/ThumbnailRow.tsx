import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ThumbnailImage} from '../../components/ThumbnailImage';
import type {Thumbnail} from '../../hooks/useThumbnail';
import type {ColorName} from '../../theme/colors';
import {SPACING} from '../../theme/layout';

interface ThumbnailRowProps extends PropsWithChildren {
  thumbnail: Thumbnail;
  title: string;
  detail: ReactNode;
  detailColor?: ColorName;
}

/** The content of a row above the grid. Its children go at the end. */
export function ThumbnailRow({
  thumbnail,
  title,
  detail,
  detailColor = 'textSecondary',
  children,
}: ThumbnailRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <ThumbnailImage thumbnail={thumbnail} size={{width: 44, height: 44}} borderRadius={12} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color={detailColor}>
          {detail}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.sm},
  text: {flex: 1},
});
