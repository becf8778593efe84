import { useDialog, type Dialogs } from '../components/DialogProvider';
import { useSnackbar } from '../components/SnackbarProvider';
import { useAsyncAction } from './useAsyncAction';

type ConfirmedAction = Parameters<Dialogs['askConfirmation']>[0] & {
  action: () => Promise<unknown>;
  successMessage?: string;
};

/** Like `useAsyncAction`, but runs the action only after the user confirms a dialog. */
export function useConfirmedAction() {
  const { askConfirmation } = useDialog();
  const showSnackbar = useSnackbar();
  const { runAction, isRunning } = useAsyncAction();

  async function confirmAndRun({ action, successMessage, ...dialog }: ConfirmedAction) {
    if (!(await askConfirmation(dialog))) return;
    runAction(async () => {
      await action();
      if (successMessage) showSnackbar({ message: successMessage });
    });
  }

  return { confirmAndRun, isRunning };
}
