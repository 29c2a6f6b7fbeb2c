import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { showSnackbar } from '../../components/Snackbar';
import { useActions } from '../../context/StoreContext';
import {
  CODE_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  isValidPassword,
} from '../../domain/credentials';
import { useTask } from '../../hooks/useTask';
import { AccountScreen } from './components/AccountScreen';
import { CodeEntry } from './components/CodeEntry';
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

function ConfirmationStep({ email, password, onSaved }) {
  const { t } = useTranslation();
  const { setPassword } = useActions();
  const { runTask, isBusy, error, errorMessage, clearError } = useTask(
    'common.errors.unexpected',
  );
  const [code, setCode] = useState('');

  function changeCode(nextCode) {
    clearError();
    setCode(nextCode);
  }

  async function savePassword() {
    await setPassword(code, password);
    showSnackbar({ message: t('account.password.saved') });
    onSaved();
  }

  return (
    <AccountScreen
      headerTitle={t('account.password.label')}
      icon="mail"
      title={t('account.code.title')}
      message={t('account.code.message')}
      email={email}
      buttons={
        <Button
          label={t('account.password.save')}
          isBusy={isBusy}
          disabled={code.length < CODE_LENGTH}
          onPress={() => runTask(savePassword)}
        />
      }
    >
      <CodeEntry
        email={email}
        code={code}
        errorMessage={errorMessage}
        isWrong={error?.kind === 'wrongCode'}
        onChange={changeCode}
      />
    </AccountScreen>
  );
}

/** Both steps share one route, so that the password is not in navigation state. */
export function SetPasswordScreen({ navigation, route }) {
  const { email } = route.params;
  const [password, setPassword] = useState(null);
  return password === null ? (
    <NewPasswordStep email={email} onCodeSent={setPassword} />
  ) : (
    <ConfirmationStep
      email={email}
      password={password}
      onSaved={() => navigation.goBack()}
    />
  );
}
