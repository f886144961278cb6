import { SectionList } from 'react-native';
import { advanceTime, renderApp, server, waitUntilSettled } from '../support';

const STATUS_ROUTE = 'GET /systems/:systemId/status';

afterEach(() => jest.restoreAllMocks());

test.each(['Devices', 'History'])(
  'renders the %s list again only for a changed status',
  async (route) => {
    // History regroups its days at each quarter hour.
    jest.setSystemTime(new Date('2027-01-11T12:01:00Z'));
    const scenario = server.createScenario();
    await renderApp({ scenario, route });
    await advanceTime(1);
    const requestCount = server.getRequests(STATUS_ROUTE).length;
    const renderList = jest.spyOn(SectionList.prototype, 'render');

    await advanceTime(9);
    expect(server.getRequests(STATUS_ROUTE)).toHaveLength(requestCount + 3);
    expect(renderList).not.toHaveBeenCalled();

    scenario.panel.emitEvent({ zone: scenario.devices.frontDoor.zone, code: 'tamper' });
    await waitUntilSettled();
    expect(renderList).toHaveBeenCalled();
  },
);

test('does not render the Devices list again for a status that differs only in version', async () => {
  const scenario = server.createScenario();
  const { runtime } = await renderApp({ scenario, route: 'Devices' });
  await advanceTime(1);
  const getVersion = () =>
    runtime.store.getState().systems.statuses[scenario.systemId].status.version;
  const version = getVersion();
  const renderList = jest.spyOn(SectionList.prototype, 'render');

  scenario.updateSystem(() => {});
  await waitUntilSettled();

  expect(getVersion()).toBeGreaterThan(version);
  expect(renderList).not.toHaveBeenCalled();
});
