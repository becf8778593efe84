import { sql } from 'kysely';
import uniq from 'lodash/uniq';
import { isMoneyMethod } from '../../domain/money';
import type { ChangeSet } from '../../domain/records';
import type { Database } from './database';
import { executePrepared } from './preparedStatements';

function selectHeadRevision(studioId: string) {
  return sql`(select max(revision) from revisions where studio_id = ${studioId})`;
}

async function refreshLastMethods(
  trx: Database,
  studioId: string,
  memberIds: string[],
): Promise<void> {
  await executePrepared(
    trx,
    sql`
    with latest as materialized (
      select id, (
        select method from payments
        where studio_id = members.studio_id and member_id = members.id
          and kind = 'class' and method in ('cash', 'card')
        order by created_at desc limit 1
      ) as method
      from members where studio_id = ${studioId} and id = any(${memberIds})
    )
    update members set last_method = latest.method, revision = ${selectHeadRevision(studioId)}
    from latest
    where studio_id = ${studioId} and members.id = latest.id
      and last_method is distinct from latest.method`,
  );
}

async function refreshScheduledUntil(trx: Database, studioId: string): Promise<void> {
  await executePrepared(
    trx,
    sql`
    with latest as materialized (
      select id, (
        select max(starts_at) from sessions
        where studio_id = class_templates.studio_id and template_id = class_templates.id
          and status <> 'cancelled'
      ) as starts_at
      from class_templates where studio_id = ${studioId}
    )
    update class_templates
    set scheduled_until = latest.starts_at, revision = ${selectHeadRevision(studioId)}
    from latest
    where studio_id = ${studioId} and class_templates.id = latest.id
      and scheduled_until is distinct from latest.starts_at`,
  );
}

/** Recomputes the fields that depend on more history than a phone holds. */
export async function refreshDerivedFields(
  trx: Database,
  studioId: string,
  { changes, deleted }: ChangeSet,
): Promise<void> {
  const addsMoney = changes.payments?.some(({ method }) => isMoneyMethod(method));
  if (changes.attendances && (addsMoney || deleted.payments)) {
    await refreshLastMethods(
      trx,
      studioId,
      uniq(changes.attendances.map((attendance) => attendance.memberId)),
    );
  }
  if (changes.sessions || deleted.sessions) await refreshScheduledUntil(trx, studioId);
}
