import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Member } from '../../../../domain/records';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius, space } from '../../../theme/tokens';
import { SellCardSheet } from '../../Cards/SellCardSheet';
import { BalancePill } from '../dues/BalancePill';
import { SettleDuesSheet } from '../SettleDuesSheet';

export function PaymentButtons({ member }: { member: Member }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney } = useFormat();
  const [openSheet, setOpenSheet] = useState<'sell' | 'settle' | null>(null);
  const sheetProps = { memberId: member.id, onClose: () => setOpenSheet(null) };
  return (
    <>
      <Row wrap align="stretch">
        <Button
          label={t('members.profile.sellCard')}
          onPress={() => setOpenSheet('sell')}
          style={styles.sellButton}
        />
        {member.dueBalance > 0 && (
          <Touchable
            aria-label={t('members.profile.settleLabel', {
              amount: formatMoney(member.dueBalance),
            })}
            onPress={() => setOpenSheet('settle')}
            style={[styles.settleButton, { borderColor: colors.muted }]}
          >
            <Text variant="label" color="accentText" style={styles.settleLabel}>
              {t('members.profile.settle')}
            </Text>
            <BalancePill dueBalance={member.dueBalance} />
          </Touchable>
        )}
      </Row>
      {openSheet === 'sell' && <SellCardSheet {...sheetProps} />}
      {openSheet === 'settle' && <SettleDuesSheet {...sheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  sellButton: { flexGrow: 1 },
  settleButton: {
    flexGrow: 1,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  settleLabel: { fontSize: 14 },
});
