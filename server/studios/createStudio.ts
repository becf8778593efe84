import { randomInt, randomUUID } from 'node:crypto';
import type { Account } from '../../domain/api/account';
import type { StaffMember, Studio } from '../../domain/records';
import type { StudioDetails } from '../../domain/schemas/studio';
import { normalizeText } from '../../domain/text';
import { lockUserWithoutStudio } from '../auth/userRepository';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { saveChanges } from '../db/saveChanges';
import { lockSlugs } from './slugRepository';

async function createUniqueSlug(trx: Database, studioId: string, name: string): Promise<string> {
  const nameSlug =
    normalizeText(name)
      .slice(0, 32)
      .match(/[a-z0-9]+/g)
      ?.join('-') ?? '';
  const baseSlug = nameSlug.length >= 3 ? nameSlug : 'studio';
  let slug = baseSlug;
  while ((await lockSlugs(trx, studioId, [slug])).has(slug)) {
    slug = `${baseSlug}-${randomInt(1000, 100_000)}`;
  }
  return slug;
}

export function createStudio(
  { db, getNow }: ServerContext,
  { userId, email }: Account,
  details: StudioDetails,
): Promise<Studio> {
  return db.transaction().execute(async (trx) => {
    await lockUserWithoutStudio(trx, userId);
    const now = getNow();
    const studioId = randomUUID();
    const studio: Studio = {
      id: studioId,
      ...details,
      bookingEnabled: false,
      slug: await createUniqueSlug(trx, studioId, details.name),
      bookingCutoffHours: 0,
      createdAt: now,
    };
    const owner: StaffMember = {
      id: randomUUID(),
      studioId,
      userId,
      role: 'owner',
      name: null,
      email,
      status: 'active',
      invitedAt: now,
    };
    await saveChanges(
      trx,
      studioId,
      { changes: { studios: [studio], staff: [owner] }, deleted: {} },
      now,
    );
    return studio;
  });
}
