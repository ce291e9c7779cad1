import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '@/hooks/useStore';
import type { Schemas } from '@/services/api/types';
import { playHaptic } from '@/services/device/haptics';
import { changePassword } from '@/store/session/sessionThunks';
import { toastShown } from '@/store/toastSlice';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { FormContent } from '../common/FormContent';
import { FormTextField } from '../common/FormTextField';
import { IconTile } from '../common/IconTile';
import { Message } from '../common/MessageState';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { describePasswordChangeError, MIN_PASSWORD_LENGTH, validateNewPassword } from './passwordRules';

const PASSWORD_FIELD_PROPS = { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false } as const;

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit, setError, setFocus, formState } = useForm<Schemas['PasswordChange']>({
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const errorMessage = formState.errors.root?.message;

  const submitForm = handleSubmit(async (passwords) => {
    try {
      await dispatch(changePassword(passwords));
      dispatch(toastShown({ message: t('settings.password.changed'), tone: 'success' }));
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      const { field, message } = describePasswordChangeError(error);
      playHaptic('error');
      setError(field, { message }, { shouldFocus: true });
    }
  });

  return (
    <Screen title={t('settings.password.title')}>
      <FormContent>
        <Message
          picture={<IconTile icon="key-outline" tone="primary" size="sheet" />}
          title={t('settings.password.heading')}
          message={t('settings.password.explanation')}
        />
        <FormTextField
          {...PASSWORD_FIELD_PROPS}
          control={control}
          name="currentPassword"
          rules={{ required: t('settings.password.errors.currentRequired') }}
          label={t('settings.password.current')}
          icon="lock-closed-outline"
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <FormTextField
          {...PASSWORD_FIELD_PROPS}
          control={control}
          name="newPassword"
          rules={{ validate: validateNewPassword }}
          label={t('settings.password.new')}
          icon="key-outline"
          autoComplete="new-password"
          passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
          enterKeyHint="done"
          onSubmitEditing={formState.isSubmitting ? undefined : () => submitForm()}
        />
        {!formState.errors.newPassword && (
          <Text variant="detail" color="muted" className="-mt-2 px-1">
            {t('settings.password.hint', { count: MIN_PASSWORD_LENGTH })}
          </Text>
        )}
        {errorMessage !== undefined && (
          <Banner isAlert tone="danger" icon="alert-circle-outline" message={errorMessage} />
        )}
        <Button label={t('settings.password.submit')} isBusy={formState.isSubmitting} onPress={() => submitForm()} />
      </FormContent>
    </Screen>
  );
}
