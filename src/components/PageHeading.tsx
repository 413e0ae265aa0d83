import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowScreen} from '../hooks/useIsNarrowScreen';
import {SPACING} from '../theme/layout';
import {AppText} from './AppText';

interface PageHeadingProps extends PropsWithChildren {
  title: string;
}

/** A screen's title. Its children are the text below the title. */
export function PageHeading({title, children}: PageHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText variant={useIsNarrowScreen() ? 'heading' : 'title'} role="heading">
        {title}
      </AppText>
      {children && <AppText color="textSecondary">{children}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: SPACING.xs, marginBottom: SPACING.xs},
});
