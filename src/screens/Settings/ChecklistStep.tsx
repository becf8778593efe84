import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CheckMark } from '../../components/CheckMark';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, space } from '../../theme/tokens';

interface Props {
  title: string;
  isDone: boolean;
  onPress: () => void;
}

export function ChecklistStep({ title, isDone, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={isDone ? t('settings.checklist.stepDone', { step: title }) : title}
      onPress={() => onPress()}
      style={styles.step}
    >
      <CheckMark checked={isDone} />
      <Text color={isDone ? 'muted' : 'text'} style={[styles.title, isDone && styles.doneTitle]}>
        {title}
      </Text>
      {!isDone && <Icon name="next" size={18} color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  step: {
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  title: { flex: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
});
