import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useActions } from '../../context/StoreContext';
import { CodeScreen } from './components/CodeScreen';
import { useSignInCompletion } from './useSignInCompletion';

export function SignInCodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { email } = route.params;
  const { signInWithCode } = useActions();
  const { completeSignIn, choiceSheet } = useSignInCompletion(email);
  return (
    <CodeScreen
      headerTitle={t('account.signIn')}
      submitLabel={t('account.signIn')}
      email={email}
      onSubmit={async code => completeSignIn(await signInWithCode(email, code))}
    >
      <Button
        variant="plain"
        label={t('account.withCode.switch')}
        onPress={() => navigation.popTo('SignIn', { usesPassword: true })}
      />
      {choiceSheet}
    </CodeScreen>
  );
}
