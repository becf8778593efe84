import { useSnackbar } from '../../components/SnackbarProvider';
import { describeError } from '../../i18n/describeError';
import { useAppDispatch } from '../../store/hooks';
import { updatePreferences, type Preferences } from '../../store/preferencesSlice';

/** Returns a function that applies `changes` at once, and shows a snackbar if storing them fails. */
export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  return (changes) => {
    dispatch(updatePreferences(changes)).catch((error: unknown) =>
      showSnackbar({ message: describeError(error) }),
    );
  };
}
