// Every route of the server needs an entry here or in ownerRouteCases.js. All fields are optional:
//   params, query, body   the request, made with the ids of `studio`
//   status                the status for a permitted caller, 200 by default
//   statusByCaller        exceptions to `status`
//   expectedText          text in a successful response to the studio's own staff
//   foreignIds            keys of `studio` to replace with another studio's id, with the status
//   isProfileHistory      an assistant may read sales and settlements in the response
//   erasesOwnAddress      a removed assistant may change their own staff record

export function getPublicRouteCases(studio) {
  const { slug, title, publishedSessionId, bookingId, cancelToken } = studio;
  const client = { name: 'Walk In', email: 'walk.in@example.org' };
  const sessionParams = { slug, id: publishedSessionId };
  return {
    'GET /health': { expectedText: 'ok' },
    'POST /auth/email/start': { body: { email: client.email }, status: 204 },
    'POST /auth/email/verify': { body: { email: client.email, code: '000000' }, status: 401 },
    'GET /public/:slug/sessions': { params: { slug }, expectedText: publishedSessionId },
    'POST /public/:slug/bookings': {
      params: { slug },
      body: { ...client, sessionId: publishedSessionId },
      status: 201,
      expectedText: 'confirmed',
      foreignIds: { publishedSessionId: 404 },
    },
    'GET /book/:slug': { params: { slug }, expectedText: title },
    'GET /book/:slug/sessions/:id': {
      params: sessionParams,
      expectedText: title,
      foreignIds: { publishedSessionId: 404 },
    },
    'POST /book/:slug/sessions/:id': {
      params: sessionParams,
      body: client,
      status: 303,
      foreignIds: { publishedSessionId: 404 },
    },
    'GET /book/:slug/bookings/:id': {
      params: { slug, id: bookingId },
      expectedText: 'Booked',
      foreignIds: { bookingId: 404 },
    },
    'GET /cancel/:token': { params: { token: cancelToken }, expectedText: title },
    'POST /cancel/:token': { params: { token: cancelToken }, status: 303 },
    'GET /fonts/:file': { params: { file: 'outfit-400.ttf' } },
  };
}

export function getUserRouteCases({ studioId }) {
  return {
    'GET /me': { expectedText: studioId },
    'DELETE /me': {
      status: 204,
      statusByCaller: { owner: 409, otherOwner: 409 },
      erasesOwnAddress: true,
    },
    'POST /auth/sign-out': { body: { allDevices: true }, status: 204 },
    'POST /studios': {
      body: { name: 'New Studio', currency: 'GBP', timeZone: 'UTC' },
      status: 409,
      statusByCaller: { removedAssistant: 201 },
    },
    'GET /team/invitations': { expectedText: '"invitations":[]' },
    'POST /team/join': {
      body: { studioId },
      status: 409,
      statusByCaller: { removedAssistant: 404 },
    },
  };
}

export function getStaffRouteCases(studio) {
  const { memberId, sessionId, today } = studio;
  const dateRange = { from: today, to: today };
  return {
    'GET /sync': { expectedText: studio.lastName },
    'POST /sync/writes': { body: { sentAt: studio.now, writes: [] }, expectedText: '"results":[]' },
    'GET /sync/sessions/:id': { params: { id: sessionId }, expectedText: studio.dueId },
    'GET /schedule/counts': { query: dateRange, expectedText: sessionId },
    'GET /schedule/sessions': { query: dateRange, expectedText: sessionId },
    'GET /members/:id/payments': {
      params: { id: memberId },
      expectedText: studio.settlementId,
      isProfileHistory: true,
    },
    'GET /members/:id/attendance': { params: { id: memberId }, expectedText: sessionId },
    'GET /cards/:id': { params: { id: studio.cardId }, expectedText: memberId },
    'GET /cards/finished': { query: { memberId }, expectedText: studio.usedCardId },
    'POST /team/leave': { status: 409, statusByCaller: { assistant: 204 } },
  };
}
