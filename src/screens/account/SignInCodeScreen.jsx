import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useActions } from '../../context/StoreContext';
import { CODE_LENGTH } from '../../domain/credentials';
import { useTask } from '../../hooks/useTask';
import { AccountScreen } from './components/AccountScreen';
import { CodeEntry } from './components/CodeEntry';
import { useSignInCompletion } from './useSignInCompletion';

export function SignInCodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { email } = route.params;
  const { signInWithCode } = useActions();
  const { completeSignIn, choiceSheet } = useSignInCompletion(email);
  const { runTask, isBusy, error, errorMessage, clearError } = useTask(
    'common.errors.unexpected',
  );
  const [code, setCode] = useState('');

  const submitCode = submittedCode =>
    runTask(async () =>
      completeSignIn(await signInWithCode(email, submittedCode)),
    );

  function changeCode(nextCode) {
    if (nextCode === code) {
      return;
    }
    clearError();
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  return (
    <AccountScreen
      headerTitle={t('account.signIn')}
      icon="mail"
      title={t('account.code.title')}
      message={t('account.code.message')}
      email={email}
      buttons={
        <>
          <Button
            label={t('account.signIn')}
            isBusy={isBusy}
            disabled={code.length < CODE_LENGTH}
            onPress={() => submitCode(code)}
          />
          <Button
            variant="plain"
            label={t('account.withCode.switch')}
            disabled={isBusy}
            onPress={() => navigation.popTo('SignIn', { usesPassword: true })}
          />
        </>
      }
    >
      <CodeEntry
        email={email}
        code={code}
        errorMessage={errorMessage}
        isWrong={error?.kind === 'wrongCode'}
        onChange={changeCode}
      />
      {choiceSheet}
    </AccountScreen>
  );
}
