import { randomUUID } from 'node:crypto';

// routeCases.js describes the fields of an entry.

function getSettingsCases({ name, slug, staffId, studioId }) {
  const staff = { params: { id: staffId }, statusByCaller: { otherOwner: 404 } };
  return {
    'POST /team/invite': { body: { email: 'new.assistant@example.org' }, expectedText: studioId },
    'POST /team/:id/name': { ...staff, body: { name: 'Sam' }, expectedText: 'Sam' },
    'DELETE /team/:id': { ...staff, status: 204 },
    'POST /studios/delete': { body: { name }, status: 204, statusByCaller: { otherOwner: 409 } },
    'GET /booking/overview': { expectedText: '"publishedCount":1' },
    'GET /booking/slugs/:slug': { params: { slug }, expectedText: '"isAvailable":true' },
  };
}

function getMemberCases({ memberId, newMemberId, dueId, lastName }) {
  const params = { id: memberId };
  const merge = { keptId: newMemberId, mergedId: memberId };
  const statusByCaller = { otherOwner: 409 };
  const foreignIds = { memberId: 409, newMemberId: 409 };
  return {
    'GET /members/:id/dues': { params, expectedText: dueId },
    'GET /members/:id/deletion-preview': { params, statusByCaller, expectedText: '"revenue":7000' },
    'DELETE /members/:id': { params, status: 204 },
    'GET /members/merge-preview': {
      query: merge,
      statusByCaller,
      foreignIds,
      expectedText: lastName,
    },
    'POST /members/merge': { body: merge, statusByCaller, foreignIds, status: 204 },
  };
}

function getCardCases({ cardId, tomorrow }) {
  return {
    'GET /cards/activity': { query: { before: `${tomorrow}T12:00:00Z` }, expectedText: cardId },
    'GET /cards/extension': { expectedText: '"cardCount":1' },
    'POST /cards/extension': {
      body: { id: randomUUID(), dayCount: 7, note: 'Holiday' },
      expectedText: '"isRepeat":false',
    },
  };
}

function getScheduleCases({ templateId, publishedSessionId, title, tomorrow }) {
  const template = { params: { id: templateId }, statusByCaller: { otherOwner: 409 } };
  const start = { date: tomorrow, time: '10:00' };
  const cancellation = {
    body: { action: 'cancel', target: { sessionId: publishedSessionId } },
    statusByCaller: { otherOwner: 409 },
    expectedText: publishedSessionId,
  };
  return {
    'POST /schedule/overlaps': {
      body: { ...start, weekCount: 1, durationMin: 300 },
      expectedText: title,
    },
    'GET /schedule/templates/:id/dates': { ...template, query: start, expectedText: tomorrow },
    'POST /schedule/templates/:id/sessions': {
      ...template,
      body: { dates: [tomorrow], time: '07:00' },
      expectedText: '"createdCount":1',
    },
    'POST /schedule/changes/preview': cancellation,
    'POST /schedule/changes': cancellation,
  };
}

function getInsightsCases({ today, sessionId, saleId, lapsedMemberId }) {
  const query = { from: today, to: today };
  return {
    'GET /insights': { query, expectedText: '"revenue":7000' },
    'GET /insights/sessions': { query, expectedText: sessionId },
    'GET /insights/payments': { query: { date: today }, expectedText: saleId },
    'GET /insights/lapsed-members': { expectedText: lapsedMemberId },
  };
}

function getTransferCases({ memberId, lastName }) {
  const memberList = Buffer.from('First name,Last name\nImported,Person\n');
  const wholeExport = { expectedText: lastName };
  return {
    'POST /imports/preview': { body: memberList, expectedText: 'Imported' },
    'POST /imports': { body: memberList, expectedText: '"newCount":1' },
    'GET /exports/attendance': wholeExport,
    'GET /exports/cards': wholeExport,
    'GET /exports/members': wholeExport,
    'GET /exports/payments': wholeExport,
    'GET /exports/studio': wholeExport,
    'GET /exports/members/:id': {
      params: { id: memberId },
      statusByCaller: { otherOwner: 404 },
      expectedText: lastName,
    },
  };
}

export function getOwnerRouteCases(studio) {
  return {
    ...getSettingsCases(studio),
    ...getMemberCases(studio),
    ...getCardCases(studio),
    ...getScheduleCases(studio),
    ...getInsightsCases(studio),
    ...getTransferCases(studio),
  };
}
