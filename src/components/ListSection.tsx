import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/layout';
import {AppText} from './AppText';
import {ListCard} from './Card';

interface ListSectionProps extends PropsWithChildren {
  title: string;
}

export function SectionTitle({children}: PropsWithChildren): ReactNode {
  return (
    <AppText variant="overline" color="textSecondary" role="heading" style={styles.title}>
      {children}
    </AppText>
  );
}

/** A titled card of rows. */
export function ListSection({title, children}: ListSectionProps): ReactNode {
  return (
    <View>
      <SectionTitle>{title}</SectionTitle>
      <ListCard>{children}</ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {marginTop: SPACING.xs, marginBottom: 6, marginLeft: SPACING.xs},
});
