// The roles are written out, not read from core, so that a change to core's table fails the test.
const OWNER = ['owner'];
const MANAGERS = [...OWNER, 'admin'];
const OPERATORS = [...MANAGERS, 'arm'];
const MEMBERS = [...OPERATORS, 'viewer'];

export const SCHEDULE_BODY = { weekdays: [1], time: '22:00', mode: 'home' };

/**
 * `route` is relative to the system, and `status` is what each of `roles` gets.
 * A `:name` in `route`, `options.path` or `options.body` is replaced with a real id.
 */
function defineRoute(route, roles, status, options = {}) {
  return { title: route, route, roles, status, ...options };
}

function defineCommand(action, roles, payload = {}, options = {}) {
  return defineRoute('POST /commands', roles, 202, {
    title: `command ${action}`,
    body: { action, payload },
    ...options,
  });
}

export const SYSTEM_ROUTES = [
  defineRoute('PATCH /', MANAGERS, 200, { body: { name: 'Cabin' } }),
  defineRoute('DELETE /', OWNER, 204),
  defineRoute('POST /transfer', OWNER, 204, { body: { membershipId: ':membershipId' } }),
  defineRoute('PUT /panel', OWNER, 200, {
    body: { panelSerial: ':panelSerial' },
    foreignIdStatus: 409,
  }),
  defineRoute('GET /status', MEMBERS, 200),
  defineRoute('GET /readings', MEMBERS, 200, { path: '/readings?metric=battery' }),

  defineCommand('arm', OPERATORS, { mode: 'home' }),
  defineCommand(
    'bypass',
    OPERATORS,
    { mode: 'home', deviceIds: [':doorId'] },
    { foreignIdStatus: 400 },
  ),
  defineCommand('disarm', OPERATORS),
  defineCommand('emergency', OPERATORS),
  defineCommand('sensor_learn', MANAGERS, { kind: 'door' }),
  defineCommand('camera_bind', MANAGERS, { name: 'Garden', room: 'Outside' }),
  defineCommand('parameter_save', MANAGERS, { params: { entryDelaySec: 45 } }),
  defineCommand(
    'parameter_save',
    MANAGERS,
    { deviceId: ':deviceId', params: { supervised: false } },
    { title: 'command parameter_save for a device' },
  ),
  defineCommand('device_remove', MANAGERS, { deviceId: ':deviceId' }),
  defineRoute('GET /commands/:commandId', MEMBERS, 200),

  defineRoute('PATCH /devices/:deviceId', MANAGERS, 200, { body: { name: 'Attic' } }),
  defineRoute('DELETE /devices/:deviceId', MANAGERS, 202),
  defineRoute('GET /devices/:deviceId/stream', MEMBERS, 200, {
    path: '/devices/:cameraId/stream',
    hasCamera: true,
  }),
  defineRoute('POST /sensor-test', MANAGERS, 204),
  defineRoute('PUT /sensor-test/detector', MANAGERS, 204, {
    body: { deviceId: ':deviceId' },
    hasSensorTest: true,
  }),
  defineRoute('DELETE /sensor-test', MANAGERS, 204, { hasSensorTest: true }),

  defineRoute('GET /events', MEMBERS, 200),
  defineRoute('POST /events/:eventId/acknowledge', OPERATORS, 200),
  defineRoute('GET /incidents/:eventId', MEMBERS, 200),
  defineRoute('POST /incidents/:eventId/resolve', OPERATORS, 200),
  defineRoute('PUT /incidents/:eventId/position', OPERATORS, 204, { body: { lat: 59, lng: 18 } }),
  defineRoute('POST /test-alarm', MEMBERS, 202),

  defineRoute('GET /contacts', MANAGERS, 200),
  defineRoute('PUT /contacts', MANAGERS, 200, { body: { items: [] } }),
  defineRoute('POST /contacts/:contactId/test', MANAGERS, 202),

  defineRoute('GET /members', MANAGERS, 200),
  defineRoute('POST /members', MANAGERS, 200, {
    body: { inviteTarget: 'sara@example.com', role: 'arm' },
  }),
  defineRoute('PATCH /members/:membershipId', MANAGERS, 200, { body: { role: 'admin' } }),
  defineRoute('DELETE /members/:membershipId', MANAGERS, 204),
  defineRoute('DELETE /members/:membershipId', ['admin', 'arm', 'viewer'], 204, {
    title: 'leaving the system',
    path: '/members/:ownMembershipId',
  }),

  defineRoute('GET /schedules', MEMBERS, 200),
  defineRoute('POST /schedules', MANAGERS, 200, { body: SCHEDULE_BODY }),
  defineRoute('PATCH /schedules/:scheduleId', MANAGERS, 200, { body: { mode: 'away' } }),
  defineRoute('DELETE /schedules/:scheduleId', MANAGERS, 204),
  defineRoute('PUT /schedules/:scheduleId/skip', MANAGERS, 200),
  defineRoute('DELETE /schedules/:scheduleId/skip', MANAGERS, 200),
];

/** Routes that need a session and no membership. */
export const SESSION_ROUTES = [
  'POST /auth/sign-out',
  'POST /auth/sign-out-others',
  'GET /me',
  'PATCH /me',
  'DELETE /me',
  'PUT /me/password',
  'POST /me/verifications',
  'POST /me/verifications/confirm',
  'PUT /me/push-token',
  'DELETE /me/push-token',
  'GET /invitations',
  'POST /invitations/:invitationId/accept',
  'POST /invitations/:invitationId/decline',
  'GET /systems',
  'POST /systems',
];

export const PUBLIC_ROUTES = [
  'POST /auth/sign-up',
  'POST /auth/sign-in',
  'POST /auth/sms/request',
  'POST /auth/sms/verify',
  'POST /auth/password-reset/request',
  'POST /auth/password-reset/confirm',
];
