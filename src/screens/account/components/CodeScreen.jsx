import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CODE_LENGTH } from '../../../domain/credentials';
import { useTask } from '../../../hooks/useTask';
import { AccountScreen } from './AccountScreen';
import { CodeEntry } from './CodeEntry';

/**
 * Asks for the code that was sent to `email`, and submits it once it is
 * complete. `children` follow the main button.
 *
 * @param {{onSubmit: (code: string) => Promise<void>}} props
 */
export function CodeScreen({
  headerTitle,
  submitLabel,
  email,
  onSubmit,
  children,
}) {
  const { t } = useTranslation();
  const { runTask, isBusy, error, errorMessage, clearError } = useTask(
    'common.errors.unexpected',
  );
  const [code, setCode] = useState('');

  function changeCode(nextCode) {
    if (nextCode === code) {
      return;
    }
    clearError();
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) {
      runTask(() => onSubmit(nextCode));
    }
  }

  return (
    <AccountScreen
      headerTitle={headerTitle}
      icon="mail"
      title={t('account.code.title')}
      message={t('account.code.message')}
      email={email}
      buttons={
        <>
          <Button
            label={submitLabel}
            isBusy={isBusy}
            disabled={code.length < CODE_LENGTH}
            onPress={() => runTask(() => onSubmit(code))}
          />
          {children}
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
    </AccountScreen>
  );
}
