export const COMMAND_ROUTE = 'POST /systems/:systemId/commands';
export const STATUS_ROUTE = 'GET /systems/:systemId/status';
export const UPDATE_SYSTEM_ROUTE = 'PATCH /systems/:systemId';
