import {CommonActions, useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {type ReactNode, useEffect, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {hasApiErrorCode, NetworkError} from '../../api/errors';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {TextField} from '../../components/TextField';
import {useAppContext} from '../../providers/AppContextProvider';
import {SPACING} from '../../theme/layout';
import {normalizeEmail} from '../../workflows/account/signInInput';
import {SignInPage} from './SignInPage';

const SIGN_IN_ROUTE_NAMES = ['SignInEmail', 'SignInCode'];

/** Removes both sign-in screens once there is a session, whichever of them is on top by then. */
function useExitOnSignIn(): void {
  const navigation = useNavigation();
  const isSignedIn = useStore(useAppContext().stores.session, ({account}) => account !== null);
  useEffect(() => {
    if (isSignedIn) {
      navigation.dispatch(state => {
        const routes = state.routes.filter(({name}) => !SIGN_IN_ROUTE_NAMES.includes(name));
        return CommonActions.reset({...state, routes, index: routes.length - 1});
      });
    }
  }, [isSignedIn, navigation]);
}

export function SignInEmailScreen(): ReactNode {
  const navigation = useNavigation();
  const {api, services} = useAppContext();
  const [text, setText] = useState('');
  const email = normalizeEmail(text);
  const {mutate, reset, error, isPending} = useMutation({
    mutationFn: () => api.requestSignInCode(email),
    onError: () => services.haptics.playEffect('error'),
  });
  useExitOnSignIn();

  function openCodeScreen(): void {
    navigation.navigate('SignInCode', {email});
  }

  function requestCode(): void {
    if (email !== '' && !isPending) {
      // On Android, the next screen's KeyboardAvoidingView misses a keyboard that is already open.
      Keyboard.dismiss();
      mutate(undefined, {onSuccess: openCodeScreen});
    }
  }

  function changeText(nextText: string): void {
    setText(nextText);
    reset();
  }

  const field = (
    <TextField
      label="Email address"
      isInvalid={hasApiErrorCode(error, 'invalid_email')}
      value={text}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus
      enterKeyHint="send"
      submitBehavior="submit"
      onChangeText={changeText}
      onSubmitEditing={requestCode}
    />
  );

  return (
    <SignInPage
      icon="mail"
      title="Keep your credits"
      description="Sign in to keep them if you reinstall or change phones. No password, just a code."
      field={field}
      email={email}
      error={error}
    >
      <Button
        label={error instanceof NetworkError ? 'Retry' : 'Send code'}
        isDisabled={email === ''}
        isBusy={isPending}
        onPress={requestCode}
      />
      {hasApiErrorCode(error, 'rate_limited') ? (
        <Button label="I already have a code" variant="link" onPress={openCodeScreen} />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center" style={styles.note}>
          New here? This also creates your account.
        </AppText>
      )}
    </SignInPage>
  );
}

const styles = StyleSheet.create({
  note: {marginTop: SPACING.lg},
});
