import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getRosterEntry } from '../../../domain/checkIn/roster';
import { hasSameState } from '../../../domain/checkIn/undo';
import { ACTION_BAR_HEIGHT } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useSnackbarClearance } from '../../components/SnackbarProvider';
import { Text } from '../../components/Text';
import { useBottomInset } from '../../components/useBottomInset';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../store/hooks';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';
import { useCheckIn, useUndo } from './checkInContext';
import { describeAction } from './describeAction';

const BAR_HEIGHT = 48;

/** A snackbar with its own permanent space below the list, so it covers and moves nothing. */
export function UndoBar() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  useSnackbarClearance(useBottomInset() + ACTION_BAR_HEIGHT + BAR_HEIGHT);
  const { session, canEdit, isOwner } = useCheckIn();
  const { lastAction, undoAction } = useUndo();
  // A card sale, a settlement or another phone can supersede the action.
  const isActionCurrent = useRecords(
    (records) =>
      lastAction !== null &&
      hasSameState(lastAction.after, getRosterEntry(records, session, lastAction.after.member.id)),
  );
  // `lastAction` changes in a transition. Deferring this too avoids a frame of the hint between two.
  const canUndo = useDeferredValue(isActionCurrent);
  const message =
    lastAction && (canUndo || lastAction.isUndone)
      ? describeAction(lastAction, isOwner, t, format)
      : null;

  useAnnouncement(message);

  if (!canEdit && !message) return null;
  return (
    <Row style={[styles.bar, { backgroundColor: colors.raised }]}>
      <Text
        aria-live="polite"
        variant="caption"
        color={message ? 'text' : 'secondary'}
        numberOfLines={2}
        style={styles.message}
      >
        {message ?? t('checkIn.action.hint')}
      </Text>
      {lastAction?.isUndone === false && canUndo && (
        <Button
          variant="text"
          icon="undo"
          label={t('common.undo')}
          onPress={() => undoAction(lastAction)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: BAR_HEIGHT, paddingLeft: space.lg, paddingRight: space.sm },
  message: { flex: 1 },
});
