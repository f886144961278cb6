import { seedReadings } from '../../dev/server/seedReadings';
import { expect, inspectScreen, test } from './support';

test('a tile opens its chart, which shows each range with the periods the panel was offline', async ({
  server,
  openApp,
}) => {
  const scenario = await server.createScenario();
  await seedReadings(server.context, scenario.systemId, scenario.simulator.getState().readings);
  const page = await openApp({ scenario, role: 'viewer' });
  scenario.simulator.setReadings({ battery: 9 });
  await server.waitUntilIdle();

  await page.getByRole('button', { name: 'Battery: 9%. Low.' }).click();
  await expect(page.getByRole('img', { name: /^Chart for 24 hours: Lowest 9%/ })).toBeVisible();
  await expect(page.getByTestId('chart-gap')).toHaveCount(1);
  await expect(page.getByText('Warning below 20%')).toBeVisible();
  await inspectScreen(page, 'health-detail');

  for (const name of ['7 days', '30 days']) {
    await page.getByRole('radio', { name }).click();
    await expect(page.getByRole('img', { name: `Chart for ${name}` })).toBeVisible();
    await expect(page.getByText('Panel offline')).toBeVisible();
  }
});
