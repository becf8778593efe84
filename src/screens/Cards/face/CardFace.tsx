import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { countStampSlots, getCardStatuses, type CardState } from '../../../../domain/cards/status';
import { isCardUsable } from '../../../../domain/stampCards';
import { GlowPanel } from '../../../components/GlowPanel';
import { Fill, Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { useCardText } from '../useCardText';
import { CardStatusPills } from './CardStatusPills';
import { StampGrid } from './StampGrid';

interface Props {
  card: CardState & { name: string };
  subtitle?: string;
  onPress?: () => void;
}

/** A stamp card drawn like its paper original. */
export function CardFace({ card, subtitle, onPress }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const validity = useCardText().describeValidity(card.expiresAt, now);
  const slotCount = countStampSlots(card);
  const isVoided = card.voidedAt !== null;
  const buttonLabel = [
    card.name,
    t('cards.stampsLeft', { count: card.remaining }),
    ...getCardStatuses(card, now).map((status) => t(`cards.status.${status}`)),
    validity,
  ].join(', ');

  return (
    <GlowPanel testID="card-face" aria-label={onPress && buttonLabel} onPress={onPress}>
      <Row gap="md">
        <Fill>
          <Text variant="heading">{card.name}</Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </Fill>
        <Row gap="xs" align="baseline">
          <Text variant="figure" testID="card-balance">
            {card.remaining}
          </Text>
          <Text variant="caption">{t('cards.left')}</Text>
        </Row>
      </Row>
      <StampGrid
        slotCount={slotCount}
        emptyCount={isVoided ? slotCount : card.remaining}
        isFaded={!isCardUsable(card, now)}
      />
      <Row wrap>
        {!isVoided && (
          <Text variant="caption" style={styles.validity}>
            {validity}
          </Text>
        )}
        <Row wrap gap="xs" style={styles.pills}>
          <CardStatusPills card={card} now={now} />
        </Row>
      </Row>
    </GlowPanel>
  );
}

const styles = StyleSheet.create({
  validity: { flexGrow: 1 },
  pills: { flexShrink: 1 },
});
