import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { joinDetails } from '../../hooks/useFormat';
import type { ColorName } from '../../theme/colors';
import { space } from '../../theme/tokens';

interface Props {
  icon: IconName;
  color: ColorName;
  label: string;
  detail?: string;
  value: string | number;
}

export function SummaryLine({ icon, color, label, detail, value }: Props) {
  return (
    <Row
      accessible
      role="group"
      aria-label={joinDetails(`${label}: ${value}`, detail)}
      gap="md"
      align="flex-start"
      style={styles.line}
    >
      <Icon name={icon} color={color} weight="duotone" />
      <Row wrap align="baseline" style={styles.labels}>
        <Text>{label}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </Row>
      <Text variant="subheading">{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.sm, paddingHorizontal: space.xs },
  labels: { flex: 1, rowGap: 0 },
});
