import { fireEvent, screen } from '@testing-library/react-native';
import { createEventRecord } from '@vakta/core';
import { SectionList } from 'react-native';
import { advanceTime, pressButton, renderApp, server, waitUntilSettled } from './support';

const EVENTS_ROUTE = 'GET /systems/:systemId/events';
const PAGE_SIZE = 3;

/** Serves numbered events in small pages. Returns a function that adds some and wakes the poll. */
function serveEvents(scenario) {
  const events = [];
  server.addRoute(EVENTS_ROUTE, ({ query }) => {
    const startIndex = events.findIndex(({ id }) => id === query.cursor) + 1;
    const items = events.slice(startIndex, startIndex + PAGE_SIZE);
    return { items, nextCursor: events[startIndex + PAGE_SIZE] && items.at(-1).id };
  });
  return async (eventCount, createdAt = new Date().toISOString()) => {
    for (let index = 0; index < eventCount; index++) {
      const id = String(events.length);
      const draft = { code: 'contact_tested', params: { label: `#${id}` } };
      events.unshift(createEventRecord(draft, { id, systemId: scenario.systemId, createdAt }));
    }
    scenario.updateSystem(() => {});
    await waitUntilSettled();
  };
}

const listEventNumbers = () =>
  screen.getAllByText(/#\d+/).map((text) => Number(/#(\d+)/.exec(text.props.children)[1]));

async function scrollToEnd() {
  fireEvent(screen.UNSAFE_getAllByType(SectionList).at(-1), 'endReached');
  await waitUntilSettled();
}

async function renderHistory(eventCount) {
  const scenario = server.createScenario();
  const addEvents = serveEvents(scenario);
  await addEvents(eventCount);
  await renderApp({ scenario, route: 'History' });
  return addEvents;
}

test('adds new events above the loaded pages with one request', async () => {
  const addEvents = await renderHistory(8);
  await scrollToEnd();
  await scrollToEnd();
  const requestCount = server.getRequests(EVENTS_ROUTE).length;
  await addEvents(2);

  expect(listEventNumbers()).toEqual([9, 8, 7, 6, 5, 4, 3, 2, 1, 0]);
  expect(server.getRequests(EVENTS_ROUTE)).toHaveLength(requestCount + 1);
});

test('leaves no gap when more than a page of events arrives at once', async () => {
  const addEvents = await renderHistory(5);
  await scrollToEnd();
  await addEvents(4);
  expect(listEventNumbers()).toEqual([8, 7, 6]);
  await scrollToEnd();
  expect(listEventNumbers()).toEqual([8, 7, 6, 5, 4, 3]);
});

test('shows an event that was written while a request was pending', async () => {
  const addEvents = await renderHistory(1);
  server.addRoute(EVENTS_ROUTE, async (_request, callNextHandler) => {
    const page = await callNextHandler();
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return page;
  });
  await addEvents(1);
  await advanceTime(0.3);
  await addEvents(1);
  for (let second = 0; second < 3; second++) await advanceTime(1);
  expect(listEventNumbers()).toEqual([2, 1, 0]);
});

test('keeps the loaded events when an older page fails, and retries it', async () => {
  await renderHistory(5);
  const restoreRoute = server.dropRequests(EVENTS_ROUTE);
  await scrollToEnd();
  expect(listEventNumbers()).toEqual([4, 3, 2]);
  restoreRoute();
  await pressButton(/Retry|Try again/);
  expect(listEventNumbers()).toEqual([4, 3, 2, 1, 0]);
});

test("groups events by day in the site's time zone", async () => {
  jest.setSystemTime(Date.parse('2027-01-07T12:00:00Z'));
  const addEvents = await renderHistory(0);
  await addEvents(1, '2027-01-06T22:59:00.000Z');
  await addEvents(1, '2027-01-06T23:01:00.000Z');

  const texts = screen.getAllByText(/^(Today|Yesterday|\d\d:\d\d)$/);
  expect(texts.map((text) => [text.props.children].flat()[0])).toEqual([
    'Today',
    '00:01',
    'Yesterday',
    '23:59',
  ]);
});

test('shows the last known events after a cold start without a connection', async () => {
  const scenario = server.createScenario();
  scenario.panel.emitEvent({ zone: scenario.devices.waterDetector.zone, code: 'water' });
  const app = await renderApp({ scenario, route: 'History' });
  server.dropRequests();
  await app.restartApp({ scenario, route: 'History' });

  expect(screen.getByText('Basement leak (Basement)')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeDisabled();
});

test('shows a viewer the state of an alarm, without Acknowledge', async () => {
  const scenario = server.createScenario();
  scenario.panel.emitEvent({ zone: scenario.devices.waterDetector.zone, code: 'water' });
  await renderApp({ scenario, role: 'viewer', route: 'History' });

  expect(screen.getByText('Not acknowledged')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Acknowledge|Open camera)$/ })).toBeNull();
});
