import { useNavigation } from '@react-navigation/native';
import { useGetRecords } from '../../store/hooks';

/** Returns a function that opens the class templates, or the schedule form if there is only one. */
export function useOpenScheduling(): () => void {
  const navigation = useNavigation();
  const getRecords = useGetRecords();
  return () => {
    const [template, ...otherTemplates] = getRecords().list('classTemplates');
    if (template && otherTemplates.length === 0) {
      navigation.navigate('ScheduleTemplate', { templateId: template.id });
    } else {
      navigation.navigate('Tabs', { screen: 'Templates', params: { tab: 'classes' } });
    }
  };
}
