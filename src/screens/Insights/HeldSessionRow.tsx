import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { HeldSession } from '../../../domain/api/insights';
import { Card } from '../../components/Card';
import { Fill, Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../theme/tokens';

export function HeldSessionColumns() {
  const { t } = useTranslation();
  return (
    <Row aria-hidden style={styles.columns}>
      <Fill>
        <Text variant="caption">{t('insights.history.columns.session')}</Text>
      </Fill>
      <Text variant="caption" align="right" style={styles.number}>
        {t('insights.history.columns.attended')}
      </Text>
      <Text variant="caption" align="right" style={styles.number}>
        {t('insights.history.columns.takings')}
      </Text>
    </Row>
  );
}

export const HeldSessionRow = memo(function HeldSessionRow({ session }: { session: HeldSession }) {
  const { t } = useTranslation();
  const { formatDateTime, formatShortMoney } = useFormat();
  const navigation = useNavigation();
  const { id, title, colour, attendance, capacity } = session;
  const time = formatDateTime(session.startsAt);
  const takings = formatShortMoney(session.takings);
  return (
    <Card
      testID="held-session"
      aria-label={t('insights.history.session', { title, time, attendance, capacity, takings })}
      edgeColor={colour}
      onPress={() => navigation.navigate('CheckIn', { sessionId: id })}
    >
      <Row>
        <Fill>
          <Text variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption">{time}</Text>
        </Fill>
        <Text variant="label" align="right" style={styles.number}>
          {attendance}/{capacity}
        </Text>
        <Text variant="label" align="right" style={styles.number}>
          {takings}
        </Text>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  columns: { paddingLeft: space.xl, paddingRight: space.lg },
  number: { minWidth: 56 },
});
