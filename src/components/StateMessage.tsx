import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/layout';
import {AppText} from './AppText';

interface StateMessageProps extends PropsWithChildren {
  /** An `IconBadge` or an illustration. */
  artwork: ReactNode;
  title: string;
  detail: string;
}

/** A centred empty, denied or error state. Its children are the buttons. */
export function StateMessage({artwork, title, detail, children}: StateMessageProps): ReactNode {
  return (
    <View style={styles.container}>
      {artwork}
      <AppText variant="heading" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.detail}>
        {detail}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg},
  title: {marginTop: SPACING.lg},
  detail: {maxWidth: 290, marginTop: 6},
  actions: {minWidth: 232, gap: SPACING.sm, marginTop: SPACING.xl},
});
