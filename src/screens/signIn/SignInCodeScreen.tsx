import type {StaticScreenProps} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {type ReactNode, useState} from 'react';
import {StyleSheet} from 'react-native';
import {hasApiErrorCode, NetworkError} from '../../api/errors';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {useAppContext} from '../../providers/AppContextProvider';
import {formatDuration} from '../../text/formatting';
import {SPACING} from '../../theme/layout';
import {signIn} from '../../workflows/account/signIn';
import {CODE_LENGTH, parseCodeInput} from '../../workflows/account/signInInput';
import {showToast} from '../../workflows/toasts';
import {CodeInput} from './CodeInput';
import {SignInPage} from './SignInPage';
import {useCountdown} from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

export function SignInCodeScreen({route}: StaticScreenProps<{email: string}>): ReactNode {
  const {email} = route.params;
  const context = useAppContext();
  const [code, setCode] = useState('');
  const [secondsUntilResend, restartCountdown] = useCountdown(RESEND_DELAY_SECONDS);

  const verifyMutation = useMutation({
    mutationFn: (enteredCode: string) => signIn(context, email, enteredCode),
    onError: () => context.services.haptics.playEffect('error'),
  });
  const resendMutation = useMutation({
    mutationFn: () => context.api.requestSignInCode(email),
    onSuccess() {
      setCode('');
      verifyMutation.reset();
      restartCountdown();
      showToast(context, {tone: 'success', title: 'New code sent'});
    },
  });

  function submitCode(enteredCode: string): void {
    resendMutation.reset();
    verifyMutation.mutate(enteredCode);
  }

  function changeText(text: string): void {
    const nextCode = parseCodeInput(code, text);
    if (nextCode === code || verifyMutation.isPending) {
      return;
    }
    setCode(nextCode);
    verifyMutation.reset();
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  const isLockedOut = hasApiErrorCode(verifyMutation.error, 'too_many_attempts');
  const isInvalid = isLockedOut || hasApiErrorCode(verifyMutation.error, 'invalid_code');
  return (
    <SignInPage
      icon="mail-open"
      title="Check your email"
      description={
        <>
          We sent a six-digit code to <AppText variant="bodyStrong">{email}</AppText>. It works for
          10 minutes.
        </>
      }
      field={<CodeInput code={code} isInvalid={isInvalid} onChangeText={changeText} />}
      email={email}
      error={resendMutation.error ?? verifyMutation.error}
    >
      <Button
        label={verifyMutation.error instanceof NetworkError ? 'Retry' : 'Sign in'}
        isDisabled={code.length < CODE_LENGTH || isLockedOut}
        isBusy={verifyMutation.isPending}
        onPress={() => submitCode(code)}
      />
      {secondsUntilResend > 0 ? (
        <AppText
          variant="buttonSmall"
          color="textSecondary"
          align="center"
          style={styles.countdown}
        >
          Send a new code in {formatDuration(secondsUntilResend)}
        </AppText>
      ) : (
        <Button
          label="Send a new code"
          variant="link"
          isBusy={resendMutation.isPending}
          onPress={resendMutation.mutate}
        />
      )}
    </SignInPage>
  );
}

const styles = StyleSheet.create({
  countdown: {paddingVertical: SPACING.lg, fontVariant: ['tabular-nums']},
});
