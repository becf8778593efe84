import { clientSchema, type Client } from '../../../domain/api/booking';
import { getBookingState } from '../../../domain/booking/bookingState';
import type { BookingRefusal } from '../../../domain/booking/onlineBooking';
import type { Studio } from '../../../domain/records';
import type { ServerContext } from '../../context';
import { findBookingDetails } from '../bookingRepository';
import { findBookingKey } from '../cancelTokenRepository';
import { REFUSALS } from '../commands';
import { loadOfferPage, loadOffers, type Offer } from '../offers';
import { getStudioPath } from '../paths';
import { FIELD_ERRORS, MESSAGES } from './messages';
import { listStudioLinks, type FormState, type Link, type Page } from './page';

export function validateForm(values: Client): FormState {
  const errors: FormState['errors'] = {};
  for (const field of ['name', 'email'] as const) {
    const { success } = clientSchema.shape[field].safeParse(values[field]);
    if (!success) errors[field] = FIELD_ERRORS[field];
  }
  return { values, errors };
}

export async function loadListPage(
  context: ServerContext,
  studio: Studio,
  pageNumber: number,
): Promise<Page> {
  if (!studio.bookingEnabled) return { studio, message: MESSAGES.booking_disabled };
  const { offers, nextPage } = await loadOfferPage(context, studio, pageNumber);
  const getHref = (target: number) => `${getStudioPath(studio.slug)}?page=${target}`;
  const links: Link[] = [];
  if (pageNumber > 1) links.push({ label: 'Earlier classes', href: getHref(pageNumber - 1) });
  if (nextPage) links.push({ label: 'Later classes', href: getHref(nextPage) });
  const message = offers.length === 0 ? MESSAGES.no_sessions : undefined;
  return { studio, message, offers, links, isIndexable: true };
}

/** Says why the session cannot be booked, above the other sessions with `values` filled in. */
export async function loadRefusalPage(
  context: ServerContext,
  studio: Studio,
  { sessionId, code, values }: { sessionId: string; code: BookingRefusal; values: Client },
): Promise<Page> {
  const { offers = [], links } = await loadListPage(context, studio, 1);
  const [offer] = await loadOffers(context, studio, [sessionId]);
  return {
    studio,
    message: MESSAGES[code],
    session: studio.bookingEnabled && offer?.session.published ? offer.session : undefined,
    offers: offers.filter(({ session }) => session.id !== sessionId),
    form: { values, errors: {} },
    links,
    status: REFUSALS[code].status,
  };
}

function getRefusal({ closedReason, freePlaces }: Offer): BookingRefusal | null {
  return closedReason ?? (freePlaces === 0 ? 'class_full' : null);
}

export async function loadSessionPage(
  context: ServerContext,
  studio: Studio,
  sessionId: string,
  form: FormState,
): Promise<Page> {
  const offers = await loadOffers(context, studio, [sessionId]);
  const code = offers[0] ? getRefusal(offers[0]) : 'not_published';
  if (code) return loadRefusalPage(context, studio, { sessionId, code, values: form.values });
  return { studio, offers, form, links: listStudioLinks(studio) };
}

/** Contains no client name and no action, because staff know the ids of bookings. */
export async function loadStatusPage(
  { db, getNow }: ServerContext,
  studio: Studio,
  bookingId: string,
): Promise<Page> {
  const links = listStudioLinks(studio);
  const details = await findBookingDetails(db, { studioId: studio.id, bookingId });
  if (!details) return { status: 404, studio, message: MESSAGES.not_found, links };
  const { booking, session } = details;
  return { studio, session, message: MESSAGES[getBookingState(booking, session, getNow())], links };
}

export async function loadCancelPage({ db, getNow }: ServerContext, token: string): Promise<Page> {
  const key = await findBookingKey(db, token);
  const details = key && (await findBookingDetails(db, key));
  if (!details) return { status: 404, message: MESSAGES.unknown_cancel_link };
  const { studio, booking, session } = details;
  const state = getBookingState(booking, session, getNow());
  if (state === 'booked') {
    return { studio, session, message: MESSAGES.confirm_cancellation, messageAction: 'cancel' };
  }
  return { studio, session, message: MESSAGES[state], links: listStudioLinks(studio) };
}
