import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/layout';
import {AppText} from './AppText';

interface SheetHeadingProps extends PropsWithChildren {
  title: string;
  overline?: string;
}

/** The title of a sheet that asks for a decision. Its children are the text below the title. */
export function SheetHeading({title, overline, children}: SheetHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      {overline !== undefined && (
        <AppText variant="overline" color="textSecondary">
          {overline}
        </AppText>
      )}
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary">{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: 6, marginBottom: SPACING.xs},
});
