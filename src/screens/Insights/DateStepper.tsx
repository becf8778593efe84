import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, space } from '../../theme/tokens';

interface Props {
  valueText: string;
  labels: { value: string; previous: string; next: string };
  hasNext: boolean;
  onStep: (direction: -1 | 1) => void;
  onPressValue: () => void;
}

export function DateStepper({ valueText, labels, hasNext, onStep, onPressValue }: Props) {
  return (
    <Row gap="xs">
      <IconButton icon="previous" label={labels.previous} onPress={() => onStep(-1)} />
      <Touchable
        aria-label={`${labels.value}: ${valueText}`}
        onPress={() => onPressValue()}
        style={styles.value}
      >
        <Text variant="subheading" align="center" style={styles.valueText}>
          {valueText}
        </Text>
        <Icon name="expand" size={14} color="muted" weight="bold" />
      </Touchable>
      <IconButton
        icon="next"
        label={labels.next}
        color={hasNext ? 'accentText' : 'muted'}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  valueText: { flexShrink: 1 },
});
