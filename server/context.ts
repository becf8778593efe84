import type { Instant } from '../domain/records';
import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

export type Clock = () => Instant;

export interface ServerContext {
  settings: Settings;
  db: Database;
  mailer: Mailer;
  getNow: Clock;
}
