import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RosterEntry } from '../../../domain/checkIn/roster';
import { getFullName } from '../../../domain/members';
import type { Instant } from '../../../domain/records';
import { CheckMark } from '../../components/CheckMark';
import { Icon } from '../../components/Icon';
import { Fill } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../theme/tokens';
import { listEntryDetails } from './entryDetails';
import { LegibleTouchable } from './LegibleTouchable';

const LINE_HEIGHT = 18;
/** Two lines of name and one of details. Reserving them keeps the height constant across a tap. */
const TEXT_HEIGHT = 3 * LINE_HEIGHT;

interface Props {
  entry: RosterEntry;
  startsAt: Instant;
  fontScale: number;
  /** Undefined makes the toggle read-only. */
  onPress: (() => void) | undefined;
}

export function AttendanceToggle({ entry, startsAt, fontScale, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { member, attended, booking } = entry;
  const name = getFullName(member);
  const details = listEntryDetails(entry, startsAt, t, format);
  const hasNote = member.notes !== '';
  const isBookedOnline = booking?.source === 'online';
  const labelParts = new Set(
    compact([
      name,
      ...details.map(({ text }) => text),
      isBookedOnline && t('checkIn.row.booking.online'),
      hasNote && t('checkIn.row.hasNote'),
    ]),
  );

  return (
    <LegibleTouchable
      role="checkbox"
      aria-checked={attended}
      aria-label={[...labelParts].join(', ')}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.toggle, { minHeight: TEXT_HEIGHT * fontScale + space.md }]}
    >
      <CheckMark checked={attended} />
      <Fill>
        <Text variant="subheading" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <View style={styles.details}>
          {hasNote && <Icon name="note" size={14} color="warning" weight="fill" />}
          {isBookedOnline && <Icon name="booking" size={14} />}
          <Text variant="caption" numberOfLines={1} style={styles.detailText}>
            {details.map(({ text, color }, index) => (
              <Text key={index} variant="caption" color={color}>
                {index > 0 ? ` · ${text}` : text}
              </Text>
            ))}
          </Text>
        </View>
      </Fill>
    </LegibleTouchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  name: { lineHeight: LINE_HEIGHT },
  details: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: 2 },
  detailText: { flexShrink: 1 },
});
