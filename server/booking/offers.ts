import {
  countFreePlaces,
  getClosedReason,
  type ClosedReason,
} from '../../domain/booking/availability';
import type { Session, Studio } from '../../domain/records';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { findStudioBySlug, listPublishedSessionIds, loadPlaces } from './bookingRepository';

const SESSIONS_PER_PAGE = 100;

/** A session with its availability for online booking. */
export interface Offer {
  session: Session;
  freePlaces: number;
  closedReason: ClosedReason | null;
}

interface OfferPage {
  offers: Offer[];
  nextPage: number | null;
}

export async function getStudioBySlug({ db }: ServerContext, slug: string): Promise<Studio> {
  const studio = await findStudioBySlug(db, slug);
  if (!studio) throw new HttpError(404, 'not_found', 'No studio has this slug.');
  return studio;
}

export async function loadOffers(
  { db, getNow }: ServerContext,
  studio: Studio,
  sessionIds: readonly string[],
): Promise<Offer[]> {
  const records = await loadPlaces(db, studio.id, sessionIds);
  const now = getNow();
  return sessionIds
    .flatMap((id) => records.get('sessions', id) ?? [])
    .map((session) => ({
      session,
      freePlaces: countFreePlaces(records, session),
      closedReason: getClosedReason(records, studio, session, now),
    }));
}

/** Loads one page of the published future sessions, in time order. `page` starts at 1. */
export async function loadOfferPage(
  context: ServerContext,
  studio: Studio,
  page: number,
): Promise<OfferPage> {
  if (!studio.bookingEnabled) return { offers: [], nextPage: null };
  const sessionIds = await listPublishedSessionIds(context.db, studio.id, context.getNow(), {
    offset: (page - 1) * SESSIONS_PER_PAGE,
    limit: SESSIONS_PER_PAGE + 1,
  });
  return {
    offers: await loadOffers(context, studio, sessionIds.slice(0, SESSIONS_PER_PAGE)),
    nextPage: sessionIds.length > SESSIONS_PER_PAGE ? page + 1 : null,
  };
}
