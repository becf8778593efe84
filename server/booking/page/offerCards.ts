import groupBy from 'lodash/groupBy';
import type { Studio } from '../../../domain/records';
import type { Offer } from '../offers';
import { getSessionPath } from '../paths';
import { describeSession } from '../sessionText';

const FREE_PLACES_WARNING_THRESHOLD = 3;

function describeAvailability({ freePlaces, closedReason }: Offer) {
  if (closedReason) return { isBookable: false, availability: 'Booking closed' };
  if (freePlaces === 0) return { isBookable: false, availability: 'Class full' };
  return {
    isBookable: true,
    availability: freePlaces === 1 ? '1 place left' : `${freePlaces} places left`,
  };
}

/** Returns pairs of a day's heading and the values that card.eta prints for its sessions. */
export function groupOffersByDay(offers: readonly Offer[], studio: Studio) {
  const cards = offers.map((offer, index) => ({
    ...describeSession(offer.session, studio),
    ...describeAvailability(offer),
    formId: `class-${index}`,
    action: getSessionPath(studio.slug, offer.session.id),
    hasFewPlaces: offer.freePlaces <= FREE_PLACES_WARNING_THRESHOLD,
    hasPrice: offer.session.price > 0,
    isExpanded: offers.length === 1,
  }));
  return Object.entries(groupBy(cards, 'day'));
}
