import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '../../../domain/records';

/** Returns a function that closes the stack's screens and shows `date` in the Diary. */
export function useOpenDiary(): (date: LocalDate) => void {
  const navigation = useNavigation();
  return (date) =>
    navigation.navigate('Tabs', { screen: 'Diary', params: { date } }, { pop: true });
}
