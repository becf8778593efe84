import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Change } from '../../../domain/insights/percentages';
import type { IconName } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import type { Tone } from '../../theme/colors';
import { space } from '../../theme/tokens';

type Direction = 'up' | 'down' | 'same' | 'new' | 'none';

const APPEARANCES: Record<Direction, { tone: Tone; icon?: IconName }> = {
  up: { tone: 'paid', icon: 'trendUp' },
  down: { tone: 'due', icon: 'trendDown' },
  same: { tone: 'neutral' },
  new: { tone: 'accent' },
  none: { tone: 'neutral' },
};

function getDirection(change: Change): Direction {
  if (typeof change === 'string') return change;
  if (change === 0) return 'same';
  return change > 0 ? 'up' : 'down';
}

interface Props {
  change: Change;
  /** Draws no ground, for a secondary figure. */
  plain?: boolean;
}

export function ChangePill({ change, plain = false }: Props) {
  const { t } = useTranslation();
  const direction = getDirection(change);
  const value = typeof change === 'number' ? Math.abs(change) : 0;
  const label = t(`insights.change.${direction}`, { value });
  return (
    <View accessible role="img" aria-label={t(`insights.change.spoken.${direction}`, { value })}>
      <Pill label={label} {...APPEARANCES[direction]} style={plain ? styles.plain : styles.pill} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: space.sm },
  plain: { paddingHorizontal: 0, paddingVertical: 0, backgroundColor: 'transparent' },
});
