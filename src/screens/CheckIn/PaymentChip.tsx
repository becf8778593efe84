import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Payment } from '../../../domain/records';
import { Icon } from '../../components/Icon';
import { usePaymentAppearance } from '../../components/paymentAppearance';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius } from '../../theme/tokens';

interface Props {
  payment: Payment | undefined;
  name: string;
  onPress: () => void;
}

export function PaymentChip({ payment, name, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getAppearance = usePaymentAppearance();
  const appearance = payment && getAppearance(payment);
  return (
    <Touchable
      aria-label={t('checkIn.row.payment', {
        name,
        payment: appearance?.label ?? t('checkIn.row.noPayment'),
      })}
      onPress={onPress}
      style={!appearance && [styles.blank, { borderColor: colors.muted }]}
    >
      {appearance ? (
        <Pill {...appearance} style={styles.pill} />
      ) : (
        <Icon name="more" size={20} color="muted" weight="bold" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  blank: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: { minHeight: MIN_TOUCH_SIZE },
});
