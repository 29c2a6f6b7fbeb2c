import { useRef } from 'react';
import { useTask } from '../hooks/useTask';
import { Button } from './Button';
import { InlineError } from './InlineError';
import { Sheet } from './Sheet';

/**
 * A sheet with one main button. It closes when `onSubmit` succeeds, shows the
 * error when it throws, and stays open when it returns false.
 *
 * @param {{button: object}} props `button` holds the props of the `Button`.
 */
export function ActionSheet({
  button,
  cancelLabel,
  errorKey,
  onSubmit,
  ...sheetProps
}) {
  const sheetRef = useRef(null);
  // The button is still mounted during the exit animation.
  const hasSucceededRef = useRef(false);
  const { runTask, isBusy, errorMessage } = useTask(errorKey);

  async function submitAndDismiss() {
    if (!hasSucceededRef.current && (await onSubmit()) !== false) {
      hasSucceededRef.current = true;
      sheetRef.current?.dismiss();
    }
  }

  return (
    <Sheet
      ref={sheetRef}
      isLocked={isBusy}
      footer={
        <>
          <InlineError message={errorMessage} />
          <Button
            {...button}
            isBusy={isBusy}
            onPress={() => runTask(submitAndDismiss)}
          />
          {cancelLabel && (
            <Button
              variant="plain"
              label={cancelLabel}
              disabled={isBusy}
              onPress={() => sheetRef.current.dismiss()}
            />
          )}
        </>
      }
      {...sheetProps}
    />
  );
}
