import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../../device/services';
import type { RootState } from '../../store/types';

/** Opens the check-in of the session whose reminder was tapped. */
export function useReminderTaps(): void {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const { reminders } = useServices();
  useEffect(
    () =>
      reminders.subscribeToTaps((sessionId) => {
        if (store.getState().data.view.get('sessions', sessionId))
          navigation.navigate('CheckIn', { sessionId });
      }),
    [navigation, reminders, store],
  );
}
