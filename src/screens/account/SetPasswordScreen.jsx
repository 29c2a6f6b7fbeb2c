import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { showSnackbar } from '../../components/Snackbar';
import { useActions } from '../../context/StoreContext';
import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  isValidPassword,
} from '../../domain/credentials';
import { useTask } from '../../hooks/useTask';
import { AccountScreen } from './components/AccountScreen';
import { CodeScreen } from './components/CodeScreen';
import { PasswordField } from './components/PasswordField';

const PASSWORD_LIMITS = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH };

function NewPasswordStep({ email, onCodeSent }) {
  const { t } = useTranslation();
  const { requestCode } = useActions();
  const { runTask, isBusy, errorMessage } = useTask('common.errors.unexpected');
  const [password, setPassword] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isValid = isValidPassword(password);

  function submitPassword() {
    setIsSubmitted(true);
    if (isValid) {
      runTask(async () => {
        await requestCode(email);
        onCodeSent(password);
      });
    }
  }

  return (
    <AccountScreen
      headerTitle={t('account.password.label')}
      icon="password"
      title={t('account.password.title')}
      message={t('account.password.message')}
      buttons={
        <Button
          label={t('account.withCode.submit')}
          isBusy={isBusy}
          onPress={submitPassword}
        />
      }
    >
      <PasswordField
        label={t('account.password.newLabel')}
        hint={t('account.password.hint', PASSWORD_LIMITS)}
        errorMessage={
          isSubmitted &&
          !isValid &&
          t('account.password.invalid', PASSWORD_LIMITS)
        }
        autoComplete="new-password"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
      <InlineError message={errorMessage} isCentered={false} />
    </AccountScreen>
  );
}

/** Both steps share one route, so that the password is not in navigation state. */
export function SetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { email } = route.params;
  const { setPassword } = useActions();
  const [newPassword, setNewPassword] = useState(null);

  async function savePassword(code) {
    await setPassword(code, newPassword);
    showSnackbar({ message: t('account.password.saved') });
    navigation.popTo('Tabs');
  }

  return newPassword === null ? (
    <NewPasswordStep email={email} onCodeSent={setNewPassword} />
  ) : (
    <CodeScreen
      headerTitle={t('account.password.label')}
      submitLabel={t('account.password.save')}
      email={email}
      onSubmit={savePassword}
    />
  );
}
