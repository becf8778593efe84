import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ImportProblem, PlannedRow } from '../../../domain/api/imports';
import { getFullName } from '../../../domain/members';
import type { LocalDate } from '../../../domain/records';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Fill, Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';

export function ImportRowCard({ row, today }: { row: PlannedRow; today: LocalDate }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const { rowNumber, stampsLeft, expiresOn, owed, credit, archived } = row;
  const details = joinDetails(row.email, row.phone, ...row.notes.split('\n'));
  const isExpired = expiresOn !== null && expiresOn < today;
  const cardLabel = joinDetails(
    t('transfer.import.stamps', { count: stampsLeft ?? 0 }),
    expiresOn &&
      t(`transfer.import.${isExpired ? 'expired' : 'validThrough'}`, {
        date: formatDate(expiresOn),
      }),
  );
  return (
    <Card style={styles.card}>
      <Row align="baseline">
        <Fill>
          <Text variant="subheading">{getFullName(row)}</Text>
        </Fill>
        <Text variant="caption" color="muted">
          {t('transfer.import.row', { rowNumber })}
        </Text>
      </Row>
      {details ? (
        <Text variant="caption" numberOfLines={2}>
          {details}
        </Text>
      ) : null}
      {stampsLeft || owed || credit || archived ? (
        <Row wrap>
          {stampsLeft ? (
            <Pill icon="stamp" tone={isExpired ? 'warning' : 'accent'} label={cardLabel} />
          ) : null}
          {owed ? (
            <Pill tone="due" label={t('transfer.import.owes', { amount: formatMoney(owed) })} />
          ) : null}
          {credit ? (
            <Pill
              tone="paid"
              label={t('transfer.import.credit', { amount: formatMoney(credit) })}
            />
          ) : null}
          {archived && <Pill tone="neutral" label={t('transfer.import.archived')} />}
        </Row>
      ) : null}
      {row.status === 'additional' && (
        <Text variant="caption" color="warning">
          {t('transfer.import.additional')}
        </Text>
      )}
      {row.keepsBalances && (
        <Text variant="caption" color="muted">
          {t('transfer.import.keepsBalances')}
        </Text>
      )}
    </Card>
  );
}

export function ImportProblemCard({
  problem: { rowNumber, code, value, otherRowNumber },
}: {
  problem: ImportProblem;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card edgeColor={colors.due} style={styles.card}>
      <Text variant="subheading">{t('transfer.import.row', { rowNumber })}</Text>
      <Text color="secondary">
        {t(`transfer.import.problem.${code}`, { value, otherRowNumber })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
});
