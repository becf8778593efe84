import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DateOrder, ImportProblem } from '../../../domain/api/imports';
import { formatLocalDate } from '../../../domain/time';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Fill, Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

interface Props {
  problem: ImportProblem;
  onAnswer: (dateOrder: DateOrder) => void;
}

export function DateOrderQuestion({ problem: { rowNumber, value, readings }, onAnswer }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!readings) return null;
  return (
    <Card edgeColor={colors.warning} style={styles.card}>
      <Text role="heading" variant="subheading">
        {t('transfer.import.dateQuestion.title', { value })}
      </Text>
      <Text variant="caption">{t('transfer.import.dateQuestion.message', { rowNumber })}</Text>
      <Row>
        {DATE_ORDERS.map((order) => (
          <Button
            key={order}
            fill
            variant="tonal"
            label={formatLocalDate(readings[order], 'D MMMM')}
            onPress={() => onAnswer(order)}
          />
        ))}
      </Row>
    </Card>
  );
}

/** Shows the answer to the question, and lets it be changed. */
export function DateOrderChips(props: { value: DateOrder; onChange: (value: DateOrder) => void }) {
  const { t } = useTranslation();
  const label = t('transfer.import.dateOrder.label');
  const options = DATE_ORDERS.map((value) => ({
    value,
    label: t(`transfer.import.dateOrder.${value}`),
  }));
  return (
    <Row gap="md">
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <Fill>
        <ChoiceChips {...props} label={label} options={options} />
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
});
