import { memo, useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getRosterEntry } from '../../../domain/checkIn/roster';
import { getShortcut } from '../../../domain/checkIn/shortcut';
import { getFullName } from '../../../domain/members';
import type { RecordReader } from '../../../domain/store/recordReader';
import { useTapLock } from '../../hooks/useTapLock';
import { useRecords } from '../../store/hooks';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import { AttendanceToggle } from './AttendanceToggle';
import { useCheckIn } from './checkInContext';
import { PaymentChip } from './PaymentChip';
import { SHORTCUT_HEIGHT, ShortcutButton, ShortcutLabel } from './ShortcutButton';
import { SwipeRow } from './SwipeRow';

/** Above this font scale, the payment controls move below the name. */
const MAX_INLINE_FONT_SCALE = 1.25;

export const RosterRow = memo(function RosterRow({ memberId }: { memberId: string }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { session, canEdit, isOwner, toggleAttended, runShortcut, openSheet } = useCheckIn();
  const { isLocked, lockStyle, lockTaps } = useTapLock();
  const selectRow = useCallback(
    (records: RecordReader) => {
      const entry = getRosterEntry(records, session, memberId);
      const shortcut = entry && canEdit ? getShortcut(records, session, entry, isOwner) : null;
      return { entry, shortcut };
    },
    [session, memberId, canEdit, isOwner],
  );
  const { entry, shortcut } = useRecords(selectRow);
  if (!entry) return null;

  // `lockStyle` reaches the native view a frame late, so the handlers also check the lock.
  const runOnce = (action: () => void) => {
    if (isLocked) return;
    lockTaps();
    action();
  };
  const handleShortcut = () => {
    if (shortcut) runOnce(() => runShortcut(entry, shortcut));
  };
  const name = getFullName(entry.member);
  const isStacked = fontScale > MAX_INLINE_FONT_SCALE;

  return (
    <SwipeRow
      actionLabel={shortcut && <ShortcutLabel shortcut={shortcut} price={session.price} />}
      onSwipe={handleShortcut}
      style={[
        styles.row,
        !isStacked && styles.inline,
        { backgroundColor: colors.surface, borderColor: colors.border },
        lockStyle,
      ]}
    >
      <AttendanceToggle
        entry={entry}
        startsAt={session.startsAt}
        fontScale={fontScale}
        onPress={canEdit ? () => runOnce(() => toggleAttended(entry)) : undefined}
      />
      <View style={[styles.controls, isStacked && { minHeight: SHORTCUT_HEIGHT * fontScale }]}>
        {shortcut && (
          <ShortcutButton
            shortcut={shortcut}
            price={session.price}
            name={name}
            onPress={handleShortcut}
          />
        )}
        <PaymentChip
          payment={entry.payment}
          name={name}
          onPress={() => runOnce(() => openSheet({ name: 'payment', memberId }))}
        />
      </View>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  row: { borderWidth: 1, borderRadius: radius.card },
  inline: { flexDirection: 'row' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingRight: space.sm,
  },
});
