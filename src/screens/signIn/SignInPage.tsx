import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconBadge} from '../../components/IconBadge';
import {PageHeading} from '../../components/PageHeading';
import {StackPage} from '../../components/StackPage';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {getSignInErrorMessage} from '../../text/accountText';
import type {IconName} from '../../theme/icons';
import {SPACING} from '../../theme/layout';
import {FieldError} from './FieldError';

interface SignInPageProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  description: ReactNode;
  field: ReactNode;
  email: string;
  error: Error | null;
}

/** A form with one field. Its children are the buttons. */
export function SignInPage({
  icon,
  title,
  description,
  field,
  email,
  error,
  children,
}: SignInPageProps): ReactNode {
  // A short screen needs the badge's space to keep the button above the keyboard.
  const hasBadge = !useIsShortScreen();
  return (
    <StackPage exitButton="back">
      {hasBadge && (
        <View style={styles.badge}>
          <IconBadge icon={icon} isLarge />
        </View>
      )}
      <PageHeading title={title}>{description}</PageHeading>
      <View style={styles.field}>
        {field}
        {error && <FieldError {...getSignInErrorMessage(error, email)} />}
      </View>
      <View>{children}</View>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  badge: {marginTop: SPACING.md, marginBottom: SPACING.xs},
  field: {gap: 10, marginVertical: 6},
});
