import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '@/hooks/useStore';
import type { Schemas } from '@/services/api/types';
import { playHaptic } from '@/services/device/haptics';
import { signIn } from '@/store/session/sessionThunks';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { describeSignInError } from './signInErrors';

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit, setError, setFocus, formState } = useForm<Schemas['Credentials']>({
    defaultValues: { email: '', password: '' },
  });
  const errorMessage = formState.errors.root?.message;

  const submitForm = handleSubmit(async (credentials) => {
    try {
      await dispatch(signIn(credentials));
    } catch (error) {
      playHaptic('error');
      setError('root', { message: describeSignInError(error) });
    }
  });

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        rules={{
          required: t('auth.errors.emailRequired'),
          pattern: { value: /\S@\S/, message: t('auth.errors.emailInvalid') },
        }}
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        rules={{ required: t('auth.errors.passwordRequired') }}
        label={t('auth.password')}
        icon="lock-closed-outline"
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={formState.isSubmitting ? undefined : () => submitForm()}
      />
      {errorMessage !== undefined && (
        <Banner isAlert tone="danger" icon="alert-circle-outline" message={errorMessage} />
      )}
      <Button label={t('auth.signIn')} isBusy={formState.isSubmitting} onPress={() => submitForm()} className="mt-2" />
    </>
  );
}
