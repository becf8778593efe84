import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Shortcut } from '../../../domain/checkIn/shortcut';
import { isMoneyMethod } from '../../../domain/money';
import type { Money } from '../../../domain/records';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';

export const SHORTCUT_HEIGHT = 48;

interface LabelProps {
  shortcut: Shortcut;
  price: Money;
}

function useShortcutText({ shortcut, price }: LabelProps) {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormat();
  const hasAmount = shortcut !== 'sellCard' && isMoneyMethod(shortcut);
  return {
    action: t(`checkIn.shortcut.${shortcut}`),
    amount: hasAmount ? formatShortMoney(price) : null,
  };
}

export function ShortcutLabel(props: LabelProps) {
  const { action, amount } = useShortcutText(props);
  return (
    <>
      <Row gap="xs">
        <Icon
          name={props.shortcut === 'sellCard' ? 'add' : props.shortcut}
          size={16}
          weight="bold"
        />
        {amount !== null && (
          <Text variant="smallLabel" color="accentText">
            {amount}
          </Text>
        )}
      </Row>
      <Text variant="smallLabel" color="accentText">
        {action}
      </Text>
    </>
  );
}

export function ShortcutButton({
  name,
  onPress,
  ...labelProps
}: LabelProps & { name: string; onPress: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { action, amount } = useShortcutText(labelProps);
  return (
    <Touchable
      testID="roster-shortcut"
      aria-label={
        amount === null
          ? t('checkIn.shortcut.label', { action, name })
          : t('checkIn.shortcut.labelWithAmount', { action, amount, name })
      }
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.accentTint }]}
    >
      <ShortcutLabel {...labelProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 84,
    minHeight: SHORTCUT_HEIGHT,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
