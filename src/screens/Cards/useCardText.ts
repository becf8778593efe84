import { useTranslation } from 'react-i18next';
import { getPricePerClass, type CardTerms } from '../../../domain/cards/sales';
import type { Instant, StampCard } from '../../../domain/records';
import { getLastValidDate, isCardExpired } from '../../../domain/stampCards';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { useStudio } from '../../hooks/useStudio';

/** Returns the formatters for the lines of text that describe a card. */
export function useCardText() {
  const { t } = useTranslation();
  const { timeZone } = useStudio();
  const { formatDate, formatMoney, formatShortMoney, toDate } = useFormat();

  /** "1 Mar" */
  function formatExpiry(expiresAt: Instant | null): string {
    return expiresAt ? formatDate(getLastValidDate(expiresAt, timeZone)) : t('cards.noExpiry');
  }

  /** "Valid through 1 Mar" */
  function describeValidity(expiresAt: Instant | null, at: Instant): string {
    if (expiresAt === null) return t('cards.noExpiry');
    const key = isCardExpired({ expiresAt }, at) ? 'cards.wasValidThrough' : 'cards.validThrough';
    return t(key, { date: formatExpiry(expiresAt) });
  }

  /** "Bought 2 Dec · £70.00" */
  function describeOrigin(card: StampCard): string {
    const date = formatDate(toDate(card.purchasedAt));
    if (card.legacy) return t('cards.added', { date });
    const price = card.price > 0 ? formatMoney(card.price) : t('common.method.free');
    return joinDetails(t('cards.bought', { date }), price);
  }

  /** "10 stamps · £7 a class · 90 days" */
  function describeTerms(terms: CardTerms): string {
    return joinDetails(
      t('cards.stampCount', { count: terms.stamps }),
      t('cards.templates.perClass', { price: formatShortMoney(getPricePerClass(terms)) }),
      terms.validDays === null
        ? t('cards.noExpiry')
        : t('cards.templates.validity', { count: terms.validDays }),
    );
  }

  return { formatExpiry, describeValidity, describeOrigin, describeTerms };
}
