import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RosterEntry } from '../../../domain/checkIn/roster';
import { getStampBalance, type StampBalance } from '../../../domain/checkIn/shortcut';
import type { Instant, PaymentMethod } from '../../../domain/records';
import { getLastValidDate } from '../../../domain/stampCards';
import { Icon } from '../../components/Icon';
import { METHOD_TONES } from '../../components/paymentAppearance';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { useStudio } from '../../hooks/useStudio';
import { TONES } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import { LegibleTouchable } from './LegibleTouchable';

interface TileProps {
  method: PaymentMethod;
  /** A tile with a detail takes the full width. */
  detail?: string;
  isCurrent: boolean;
  disabled?: boolean;
  onSelect: (method: PaymentMethod) => void;
}

function MethodTile({ method, detail, isCurrent, disabled, onSelect }: TileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { text, ground } = disabled
    ? ({ text: 'muted', ground: 'raised' } as const)
    : TONES[METHOD_TONES[method]];
  return (
    <LegibleTouchable
      disabled={disabled}
      onPress={() => onSelect(method)}
      style={[
        styles.tile,
        detail !== undefined && styles.wideTile,
        { backgroundColor: colors[ground], borderColor: colors[isCurrent ? text : ground] },
      ]}
    >
      <Icon name={method} color={text} />
      <Text variant="subheading" color={text} style={styles.name}>
        {t(`common.method.${method}`)}
      </Text>
      {detail !== undefined && (
        <Text color={text} align="right" style={styles.detail}>
          {detail}
        </Text>
      )}
      {isCurrent && <Icon name="checkCircle" size={20} color={text} weight="fill" />}
    </LegibleTouchable>
  );
}

function useStampDetail(balance: StampBalance): string {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { timeZone } = useStudio();
  if (balance.state !== 'usable') return t(`checkIn.row.${balance.state}`);
  const { expiresAt, remaining } = balance.nextCard;
  // With several usable cards, one card's expiry would misdescribe the total.
  const hasOneExpiry = expiresAt !== null && remaining === balance.count;
  return joinDetails(
    t('checkIn.sheet.stampsLeft', { count: balance.count }),
    hasOneExpiry &&
      t('checkIn.sheet.validThrough', { date: formatDate(getLastValidDate(expiresAt, timeZone)) }),
  );
}

interface Props extends Pick<TileProps, 'onSelect'> {
  entry: RosterEntry;
  startsAt: Instant;
}

export function MethodGrid({ entry, startsAt, onSelect }: Props) {
  const balance = getStampBalance(entry.cards, startsAt);
  const stampDetail = useStampDetail(balance);
  const currentMethod = entry.payment?.method;
  return (
    <Row wrap align="stretch">
      <MethodTile
        method="stamp"
        detail={stampDetail}
        isCurrent={currentMethod === 'stamp'}
        disabled={balance.state !== 'usable' && currentMethod !== 'stamp'}
        onSelect={onSelect}
      />
      {(['cash', 'card', 'free', 'due'] as const).map((method) => (
        <MethodTile
          key={method}
          method={method}
          isCurrent={currentMethod === method}
          onSelect={onSelect}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 60,
    paddingHorizontal: space.md,
    borderWidth: 2,
    borderRadius: radius.panel,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  wideTile: { flexBasis: '100%' },
  name: { flexGrow: 1 },
  detail: { flexShrink: 1 },
});
