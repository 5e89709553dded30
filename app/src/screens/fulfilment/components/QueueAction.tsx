import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Banner,
  Button,
  ConfirmDialog,
  showProblem,
  showSnackbar,
  type ButtonProps,
} from '../../../components/design-system';
import { describeProblem } from '../../../i18n/describe-problem';
import { useOnline } from '../../../services/online';
import { refreshQueues } from '../../../services/queues';
import { useCommonText } from '../../../translations/common';

interface QueueActionProps<Result> extends Pick<ButtonProps, 'label' | 'variant' | 'testID'> {
  run: () => Promise<Result>;
  /** Said once it has worked. */
  done: string | ((result: Result) => string);
  /** Asked first, in a dialog that also holds `children`. */
  question?: { title: string; message: string; danger?: boolean };
  /** Whether what was typed in the dialog can be sent. */
  check?: () => Promise<boolean>;
  children?: (submit: () => void) => ReactNode;
}

/** A button that changes something in a queue, and then reads the queue again. */
export function QueueAction<Result>({
  run,
  done,
  question,
  check,
  children,
  ...button
}: QueueActionProps<Result>): ReactElement {
  const common = useCommonText();
  const [asking, setAsking] = useState(false);
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: run,
    onSuccess(result) {
      setAsking(false);
      showSnackbar(typeof done === 'string' ? done : done(result));
      return refreshQueues();
    },
    onError(failure) {
      if (question) return;
      showProblem(failure);
      void refreshQueues();
    },
  });

  async function submit(): Promise<void> {
    if (!check || (await check())) mutate();
  }
  function close(): void {
    setAsking(false);
    if (error) void refreshQueues();
    reset();
  }

  return (
    <>
      <Button
        compact
        {...button}
        busy={isPending && !question}
        disabled={!useOnline()}
        onPress={() => (question ? setAsking(true) : mutate())}
      />
      {question && (
        <ConfirmDialog
          {...question}
          visible={asking}
          confirmLabel={button.label}
          cancelLabel={common('back')}
          busy={isPending}
          onConfirm={() => void submit()}
          onClose={close}
        >
          {children?.(() => void submit())}
          {error && <Banner tone="error" message={describeProblem(error)} testID="queue-error" />}
        </ConfirmDialog>
      )}
    </>
  );
}
