import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {applyFieldErrors, hasErrorCode} from '../../api/apiError';
import {useRequestSignInEmail, useSignIn} from '../../api/auth';
import {Banner, Button, FormTextField} from '../../components';
import {useServices} from '../../services/ServicesProvider';
import {useSession} from '../../session/useSession';
import type {RootScreenProps} from '../../utils';
import {LegalNotice} from './components/LegalNotice';
import {SignInErrorBanner} from './components/SignInErrorBanner';
import {WelcomeLayout} from './components/WelcomeLayout';

/** Checks only the address's basic shape; the server applies the full address syntax. */
const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .regex(/^\S+@\S+\.\S+$/, 'Enter an email address, like name@example.com.'),
});

export function WelcomeScreen({route, navigation}: RootScreenProps<'Welcome'>) {
  const {appleSignIn} = useServices();
  const {hasExpired} = useSession();
  const emailRequest = useRequestSignInEmail();
  const signIn = useSignIn();
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: {email: ''},
  });

  const linkToken = route.params?.token;
  const {mutate: startSignIn} = signIn;
  useEffect(() => {
    if (linkToken) {
      // Cleared, so that opening the same link again is a new attempt.
      navigation.setParams({token: undefined});
      startSignIn({method: 'link', token: linkToken});
    }
  }, [linkToken, navigation, startSignIn]);

  const requestEmail = form.handleSubmit(({email}) => {
    signIn.reset();
    emailRequest.mutate(email, {
      onSuccess: () => navigation.navigate('SignInCode', {email}),
      onError: error => applyFieldErrors(error, form.setError),
    });
  });

  function continueWithApple() {
    emailRequest.reset();
    startSignIn({method: 'apple'});
  }

  function renderBanner() {
    if (signIn.isError) {
      const retry = () => startSignIn(signIn.variables);
      return <SignInErrorBanner error={signIn.error} onRetry={retry} />;
    }
    if (emailRequest.isError) {
      return hasErrorCode(emailRequest.error, 'invalid_input') ? null : (
        <SignInErrorBanner error={emailRequest.error} onRetry={requestEmail} />
      );
    }
    return hasExpired ? (
      <Banner title="You were signed out" message="Sign in to carry on." />
    ) : null;
  }

  const pendingMethod = signIn.isPending ? signIn.variables.method : null;
  const isOpeningLink = pendingMethod === 'link';
  return (
    <WelcomeLayout>
      {renderBanner()}
      <FormTextField
        control={form.control}
        name="email"
        label="Email address"
        isLabelHidden
        placeholder="Email address"
        icon="email-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => !emailRequest.isPending && requestEmail()}
      />
      <Button
        label={isOpeningLink ? 'Signing you in' : 'Email me a sign-in link'}
        isLoading={emailRequest.isPending || isOpeningLink}
        onPress={() => requestEmail()}
      />
      {appleSignIn.isAvailable && (
        <Button
          label="Continue with Apple"
          variant="light"
          icon="apple"
          isLoading={pendingMethod === 'apple'}
          onPress={continueWithApple}
        />
      )}
      <LegalNotice />
    </WelcomeLayout>
  );
}
