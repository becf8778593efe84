import {
  bulkChangeSchema,
  scheduleRangeSchema,
  scheduleRequestSchema,
} from '../../domain/api/schedule';
import type { RecordsResponse } from '../../domain/api/sync';
import { classDetailsSchema, weeklyRepeatSchema } from '../../domain/schemas/classes';
import { getAuthor } from '../auth/access';
import type { ServerContext } from '../context';
import { idParamsSchema } from '../http/params';
import type { Server } from '../http/server';
import { readStudio } from '../studios/readStudio';
import { changeStudio } from '../sync/changeStudio';
import { applyBulkChange, previewBulkChange } from './changeSessions';
import { findOverlaps } from './findOverlaps';
import { loadRosterCounts, loadSessionsInRange } from './scheduleRepository';
import { previewSchedule, scheduleTemplate } from './scheduleTemplate';

export function registerScheduleRoutes(server: Server, context: ServerContext): void {
  const config = { access: 'owner' } as const;

  server.get(
    '/schedule/sessions',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Get the sessions of a date range without their rosters.',
        querystring: scheduleRangeSchema,
      },
    },
    async (request): Promise<RecordsResponse> => {
      const sessions = await readStudio(context, getAuthor(request).studioId, (read) =>
        loadSessionsInRange(read, request.query),
      );
      return { records: { sessions } };
    },
  );

  server.get(
    '/schedule/counts',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Count the places taken, bookings and attendees of each session in a date range.',
        querystring: scheduleRangeSchema,
      },
    },
    (request) =>
      readStudio(context, getAuthor(request).studioId, (read) =>
        loadRosterCounts(read, request.query),
      ),
  );

  server.post(
    '/schedule/overlaps',
    {
      config,
      schema: {
        summary: 'List the sessions that a weekly repeat would overlap.',
        body: weeklyRepeatSchema.extend({ durationMin: classDetailsSchema.shape.durationMin }),
      },
    },
    (request) =>
      readStudio(context, getAuthor(request).studioId, (read) => findOverlaps(read, request.body)),
  );

  server.get(
    '/schedule/templates/:id/dates',
    {
      config,
      schema: {
        summary: 'Preview 26 weekly dates of a class, marking those already in the Diary.',
        params: idParamsSchema,
        querystring: weeklyRepeatSchema.omit({ weekCount: true }),
      },
    },
    (request) =>
      readStudio(context, getAuthor(request).studioId, (read) =>
        previewSchedule(read, request.params.id, request.query),
      ),
  );

  server.post(
    '/schedule/templates/:id/sessions',
    {
      config,
      schema: {
        summary: 'Create sessions from a class template, skipping dates already in the Diary.',
        params: idParamsSchema,
        body: scheduleRequestSchema,
      },
    },
    (request) => {
      const author = getAuthor(request);
      return changeStudio(context, author.studioId, (change) =>
        scheduleTemplate(change, author, request.params.id, request.body),
      );
    },
  );

  server.post(
    '/schedule/changes/preview',
    {
      config,
      schema: {
        summary: 'Preview a change to a series, a date range or the future sessions of a template.',
        body: bulkChangeSchema,
      },
    },
    (request) =>
      readStudio(context, getAuthor(request).studioId, (read) =>
        previewBulkChange(read, request.body),
      ),
  );

  server.post(
    '/schedule/changes',
    {
      config,
      schema: {
        summary: 'Edit, cancel, restore or delete many sessions, leaving attended ones alone.',
        body: bulkChangeSchema,
      },
    },
    (request) => {
      const author = getAuthor(request);
      return changeStudio(context, author.studioId, (change) =>
        applyBulkChange(change, author, request.body),
      );
    },
  );
}
