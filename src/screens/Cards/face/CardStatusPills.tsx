import { useTranslation } from 'react-i18next';
import { getCardStatuses, type CardState, type CardStatus } from '../../../../domain/cards/status';
import type { Instant } from '../../../../domain/records';
import { Pill } from '../../../components/Pill';
import type { Tone } from '../../../theme/colors';

const STATUS_TONES: Record<CardStatus, Tone> = {
  inUse: 'paid',
  runningLow: 'warning',
  expiringSoon: 'warning',
  usedUp: 'neutral',
  expired: 'due',
  voided: 'neutral',
};

export function CardStatusPills({ card, now }: { card: CardState; now: Instant }) {
  const { t } = useTranslation();
  return (
    <>
      {card.legacy && <Pill label={t('cards.legacy')} />}
      {getCardStatuses(card, now).map((status) => (
        <Pill key={status} tone={STATUS_TONES[status]} label={t(`cards.status.${status}`)} />
      ))}
    </>
  );
}
