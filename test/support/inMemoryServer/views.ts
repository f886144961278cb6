import {
  getAlarmView,
  getInstallationView,
  hasPermission,
  localizeEvent,
  RECENT_EVENT_COUNT,
} from '@vakta/core';
import { getCurrentTime } from './systemRecord';

function listIncidentSummaries(system, isMatch) {
  return system.incidents
    .filter(isMatch)
    .map(({ acknowledgements, deliveries, position, ...summary }) => summary);
}

const listActiveIncidents = (system) =>
  listIncidentSummaries(system, ({ resolvedAt }) => !resolvedAt);

export function listEvents({ system, user }) {
  return system.events.map((event) => localizeEvent(event, user.language, system.fields.timeZone));
}

export function getSystemView({ system: { fields, state, panel }, role }) {
  return {
    ...fields,
    ...state.settings,
    ...getAlarmView(state, Date.now()),
    language: state.language,
    panelSerial: hasPermission(role, 'viewPanelSerial') ? panel.serial : null,
    panelBattery: panel.readings.battery,
    signal: panel.readings.signal,
    temperatureC: panel.readings.tempC,
    mainsPower: panel.readings.mains,
  };
}

export function getSystemSummary(membership) {
  const { system, role, expiresAt } = membership;
  return {
    ...getSystemView(membership),
    role,
    accessExpiresAt: expiresAt,
    openAlarmCount: system.incidents.filter(({ isAcknowledged }) => !isAcknowledged).length,
    activeIncidents: listActiveIncidents(system),
  };
}

export function getSystemStatus(membership) {
  const { system, role, id } = membership;
  return {
    version: system.version,
    serverTime: getCurrentTime(),
    role,
    membershipId: id,
    system: getSystemView(membership),
    devices: system.state.devices.map((device) => ({ ...device, systemId: system.fields.id })),
    activeIncidents: listActiveIncidents(system),
    unacknowledgedIncidents: listIncidentSummaries(
      system,
      ({ resolvedAt, isAcknowledged }) => resolvedAt && !isAcknowledged,
    ).reverse(),
    recentEvents: listEvents(membership).slice(0, RECENT_EVENT_COUNT),
    contactCount: system.contactCount,
    ...getInstallationView(system.state),
  };
}
