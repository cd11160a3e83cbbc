import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {getErrorMessage, hasErrorCode, isRefusal} from '../../api/apiError';
import {useRequestSignInEmail, useSignIn} from '../../api/auth';
import {
  AppText,
  Button,
  FormScreen,
  ScreenTitle,
  showErrorToast,
  showToast,
  StackHeader,
  StickyFooter,
  TextButton,
} from '../../components';
import {spacing} from '../../theme';
import type {RootScreenProps} from '../../utils';
import {CODE_LENGTH, CodeField} from './components/CodeField';
import {SignInErrorBanner} from './components/SignInErrorBanner';

export function SignInCodeScreen({route}: RootScreenProps<'SignInCode'>) {
  const {email} = route.params;
  const [code, setCode] = useState('');
  const signIn = useSignIn();
  const emailRequest = useRequestSignInEmail();

  function submitCode(completeCode: string) {
    signIn.mutate(
      {method: 'code', email, code: completeCode},
      {onError: error => isRefusal(error) && setCode('')},
    );
  }

  function changeCode(nextCode: string) {
    if (signIn.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    signIn.reset();
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  function resendEmail() {
    emailRequest.mutate(email, {
      onSuccess: () => {
        setCode('');
        signIn.reset();
        showToast('We sent a new email.', {tone: 'success'});
      },
      onError: showErrorToast,
    });
  }

  const {error} = signIn;
  const isCodeError =
    hasErrorCode(error, 'wrong_code') || hasErrorCode(error, 'code_expired');
  return (
    <FormScreen
      header={<StackHeader />}
      footer={
        <StickyFooter>
          <Button
            label="Sign in"
            isDisabled={code.length < CODE_LENGTH}
            isLoading={signIn.isPending}
            onPress={() => submitCode(code)}
          />
        </StickyFooter>
      }>
      <ScreenTitle
        title="Check your email"
        subtitle={`Tap the link we sent to ${email}, or type its code here.`}
      />
      <CodeField
        code={code}
        error={isCodeError ? getErrorMessage(error) : undefined}
        onChange={changeCode}
      />
      {error && !isCodeError && (
        <SignInErrorBanner error={error} onRetry={() => submitCode(code)} />
      )}
      <View style={styles.help}>
        <AppText variant="caption" color="textSecondary">
          It works for 15 minutes. Nothing there? Check spam.
        </AppText>
        <TextButton
          label={emailRequest.isPending ? 'Sending…' : 'Send a new email'}
          isDisabled={emailRequest.isPending}
          onPress={resendEmail}
        />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  help: {alignItems: 'flex-start', gap: spacing.lg},
});
