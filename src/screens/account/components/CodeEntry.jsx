import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CodeField,
  Cursor,
  useClearByFocusCell,
} from 'react-native-confirmation-code-field';
import { Button } from '../../../components/Button';
import { InlineError } from '../../../components/InlineError';
import { Text } from '../../../components/Text';
import { getBorderClass } from '../../../components/TextField';
import { useServices } from '../../../context/ServicesContext';
import { useActions } from '../../../context/StoreContext';
import { useTheme } from '../../../context/ThemeContext';
import { CODE_LENGTH, RESEND_WAIT_SECONDS } from '../../../domain/credentials';
import { padTwoDigits } from '../../../domain/dates';
import { useTask } from '../../../hooks/useTask';

const SECOND_MS = 1000;
// Leaves room for a pasted code with spaces or surrounding words.
const MAX_PASTE_LENGTH = 100;

/** Counts down by the clock, so that time spent in the mail app counts too. */
function useCountdown(initialSeconds) {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getNow());
  const [deadline, setDeadline] = useState(now + initialSeconds * SECOND_MS);
  const seconds = Math.max(Math.ceil((deadline - now) / SECOND_MS), 0);
  const isRunning = seconds > 0;

  useEffect(() => {
    const intervalId = isRunning
      ? setInterval(() => setNow(clock.getNow()), SECOND_MS)
      : null;
    return () => clearInterval(intervalId);
  }, [clock, isRunning]);

  function restartCountdown(durationSeconds) {
    setNow(clock.getNow());
    setDeadline(clock.getNow() + durationSeconds * SECOND_MS);
  }
  return { seconds, restartCountdown };
}

function ResendButton({ email, onSent }) {
  const { t } = useTranslation();
  const { requestCode } = useActions();
  const { seconds, restartCountdown } = useCountdown(RESEND_WAIT_SECONDS);
  const { runTask, isBusy, errorMessage } = useTask('common.errors.unexpected');

  async function resendCode() {
    await requestCode(email);
    restartCountdown(RESEND_WAIT_SECONDS);
    onSent();
  }

  if (seconds > 0) {
    const wait = `${Math.floor(seconds / 60)}:${padTwoDigits(seconds % 60)}`;
    return (
      <Text color="textMuted" className="py-3 text-center">
        {t('account.code.resendIn', { wait })}
      </Text>
    );
  }
  return (
    <>
      <Button
        variant="plain"
        label={t('account.code.resend')}
        isBusy={isBusy}
        onPress={() => runTask(resendCode)}
      />
      <InlineError message={errorMessage} />
    </>
  );
}

/** The six code cells, their error and the resend countdown. */
export function CodeEntry({ email, code, errorMessage, isWrong, onChange }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const [fieldProps, getCellLayoutHandler] = useClearByFocusCell({
    value: code,
    setValue: onChange,
  });

  function renderCell({ index, symbol, isFocused }) {
    return (
      <View
        key={index}
        aria-hidden
        onLayout={getCellLayoutHandler(index)}
        className={`h-[60px] max-w-14 flex-1 items-center justify-center rounded-2xl border-2 bg-surface ${getBorderClass(isWrong, isFocused)}`}
      >
        <Text variant="title" maxScale={1.1}>
          {symbol || (isFocused && <Cursor />)}
        </Text>
      </View>
    );
  }

  return (
    <View className="gap-3">
      <CodeField
        {...fieldProps}
        aria-label={t('account.code.label')}
        value={code}
        cellCount={CODE_LENGTH}
        maxLength={MAX_PASTE_LENGTH}
        inputMode="numeric"
        textContentType="oneTimeCode"
        keyboardAppearance={theme.name}
        autoFocus
        caretHidden={code !== ''}
        rootStyle={{ gap: 8, justifyContent: 'center' }}
        renderCell={renderCell}
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
      />
      <InlineError message={errorMessage} />
      <ResendButton email={email} onSent={() => onChange('')} />
    </View>
  );
}
