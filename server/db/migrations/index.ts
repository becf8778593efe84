import { sql, type Migration } from 'kysely';
import { ACCOUNTS_SQL } from './001-accounts';
import { RECORDS_SQL } from './002-records';
import { SYNC_SQL } from './003-sync';
import { BOOKING_MAIL_SQL } from './004-booking-mail';
import { TEAM_SQL } from './005-team';
import { CARDS_SQL } from './006-cards';

function createMigration(statements: string): Migration {
  return {
    up: async (db) => {
      await sql.raw(statements).execute(db);
    },
  };
}

/** Applied in name order. A released migration is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': createMigration(ACCOUNTS_SQL),
  '002-records': createMigration(RECORDS_SQL),
  '003-sync': createMigration(SYNC_SQL),
  '004-booking-mail': createMigration(BOOKING_MAIL_SQL),
  '005-team': createMigration(TEAM_SQL),
  '006-cards': createMigration(CARDS_SQL),
};
