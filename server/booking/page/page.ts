import type { Client } from '../../../domain/api/booking';
import type { Session, Studio } from '../../../domain/records';
import type { Offer } from '../offers';
import { getStudioPath } from '../paths';
import type { Message } from './messages';

export interface Link {
  label: string;
  href: string;
}

export interface FormState {
  values: Client;
  errors: Partial<Client>;
}

export const EMPTY_FORM: FormState = { values: { name: '', email: '' }, errors: {} };

/** Every public page is an optional message, then a list of sessions, then links. */
export interface Page {
  status?: number;
  studio?: Studio;
  message?: Message;
  /** The session that `message` is about. */
  session?: Session;
  /** A form under `message` that posts to the page's own URL. */
  messageAction?: 'cancel' | 'book';
  offers?: Offer[];
  form?: FormState;
  links?: Link[];
  /** Lets search engines list the page. */
  isIndexable?: boolean;
}

export function listStudioLinks(studio: Studio): Link[] {
  return studio.bookingEnabled
    ? [{ label: 'See all classes', href: getStudioPath(studio.slug) }]
    : [];
}
