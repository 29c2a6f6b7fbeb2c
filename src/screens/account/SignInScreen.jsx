import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { TextField } from '../../components/TextField';
import { useActions } from '../../context/StoreContext';
import { isValidEmail, normalizeEmail } from '../../domain/credentials';
import { useTask } from '../../hooks/useTask';
import { AccountScreen } from './components/AccountScreen';
import { PasswordField } from './components/PasswordField';
import { useSignInCompletion } from './useSignInCompletion';

export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { requestCode, signInWithPassword } = useActions();
  const usesPassword = route.params?.usesPassword ?? false;
  const { runTask, isBusy, error, errorMessage, clearError } = useTask(
    'common.errors.unexpected',
  );

  const { control, handleSubmit } = useForm({
    defaultValues: { email: '', password: '' },
  });
  const emailInput = useController({
    control,
    name: 'email',
    rules: {
      validate: value =>
        isValidEmail(value) || t('account.errors.invalidEmail'),
    },
  });
  const passwordInput = useController({
    control,
    name: 'password',
    rules: {
      validate: value =>
        !usesPassword || value !== '' || t('account.password.required'),
    },
  });
  const email = normalizeEmail(emailInput.field.value);
  const { completeSignIn, choiceSheet } = useSignInCompletion(email);

  const showCodeEntry = () => navigation.navigate('SignInCode', { email });

  async function signIn({ password }) {
    if (usesPassword) {
      completeSignIn(await signInWithPassword(email, password));
    } else {
      await requestCode(email);
      showCodeEntry();
    }
  }
  const submitForm = handleSubmit(values => runTask(() => signIn(values)));

  function switchMethod() {
    clearError();
    navigation.setParams({ usesPassword: !usesPassword });
  }

  const bindInput = ({ field, fieldState }) => ({
    value: field.value,
    errorMessage: fieldState.error?.message,
    onSubmitEditing: submitForm,
    onChangeText(text) {
      clearError();
      field.onChange(text);
    },
  });

  const textKey = usesPassword ? 'account.withPassword' : 'account.withCode';
  return (
    <AccountScreen
      headerTitle={t('account.signIn')}
      icon="backup"
      title={t('account.signInTitle')}
      message={t(`${textKey}.message`)}
      buttons={
        <>
          <Button
            label={t(`${textKey}.submit`)}
            isBusy={isBusy}
            onPress={submitForm}
          />
          <Button
            variant="plain"
            label={t(`${textKey}.switch`)}
            disabled={isBusy}
            onPress={switchMethod}
          />
        </>
      }
    >
      <TextField
        label={t('account.email')}
        placeholder={t('account.emailPlaceholder')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        returnKeyType="go"
        {...bindInput(emailInput)}
      />
      {usesPassword && (
        <PasswordField
          label={t('account.password.label')}
          autoComplete="current-password"
          {...bindInput(passwordInput)}
        />
      )}
      <InlineError message={errorMessage} isCentered={false} />
      {!usesPassword && error?.kind === 'rateLimited' && (
        <Button
          variant="plain"
          label={t('account.code.haveCode')}
          onPress={showCodeEntry}
        />
      )}
      {choiceSheet}
    </AccountScreen>
  );
}
