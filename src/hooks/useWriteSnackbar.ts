import { useStore } from 'react-redux';
import {
  useDismissSnackbar,
  useSnackbar,
  type SnackbarContent,
} from '../components/SnackbarProvider';
import type { RootState } from '../store/types';

/**
 * Returns a function that shows a snackbar for the write just queued. The next write dismisses it,
 * so that its Undo cannot be mistaken for the Undo of that later write.
 */
export function useWriteSnackbar(): (content: SnackbarContent) => void {
  const store = useStore<RootState>();
  const showSnackbar = useSnackbar();
  const dismissSnackbar = useDismissSnackbar();
  const listQueuedIds = () => store.getState().data.queue.map(({ write }) => write.id);

  return (content) => {
    showSnackbar(content);
    const knownIds = new Set(listQueuedIds());
    // Not an effect, because the calling sheet unmounts while the snackbar is still shown.
    const unsubscribe = store.subscribe(() => {
      if (listQueuedIds().every((id) => knownIds.has(id))) return;
      unsubscribe();
      dismissSnackbar(content.message);
    });
  };
}
