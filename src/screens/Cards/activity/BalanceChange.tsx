import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StampEvent } from '../../../../domain/records';
import { Text } from '../../../components/Text';

export function BalanceChange({ delta, balanceAfter }: Pick<StampEvent, 'delta' | 'balanceAfter'>) {
  const { t } = useTranslation();
  const isCounted = balanceAfter !== null;
  return (
    <View>
      {delta !== 0 && (
        <Text variant="subheading" color={isCounted ? 'text' : 'muted'} align="right">
          {delta > 0 ? `+${delta}` : `−${-delta}`}
        </Text>
      )}
      <Text variant="caption" color="muted" align="right">
        {isCounted ? t('cards.balance', { count: balanceAfter }) : t('cards.activity.uncounted')}
      </Text>
    </View>
  );
}
