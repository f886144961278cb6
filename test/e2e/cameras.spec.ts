import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';
import { addScenarioCamera } from '../../dev/server/cameras/cameraSetup';
import { decodeSetupCode } from '../../dev/server/cameras/decodeSetupCode';
import { createApiClient } from '../support/apiClient';
import { createSimulatorScenario } from '../support/scenarios/alarmScenario';
import {
  expect,
  hideNotifications,
  inspectScreen,
  openTab,
  pressMatchingButton,
  saveScreenshot,
  tapNotification,
  test,
} from './support';

const NETWORK = { ssid: ' Åsas; "nät", 🏠', password: String.raw`p\a:s;s,"ö" $& ` };

async function expectPlayback(page) {
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  const getPositionSec = () => page.locator('video').evaluate((video) => video.currentTime);
  const startSec = await getPositionSec();
  await expect.poll(getPositionSec).toBeGreaterThan(startSec + 0.2);
}

/** Fills in Add camera, and returns the text decoded from a screenshot of the setup code. */
async function scanSetupCode(page) {
  await pressMatchingButton(page, 'Add device');
  await pressMatchingButton(page.getByRole('dialog'), 'Add camera');
  await page.getByLabel('Camera name').fill('Porch camera');
  await page.getByLabel('Wi-Fi name').fill(NETWORK.ssid);
  await page.getByLabel('Wi-Fi password').fill(NETWORK.password);
  await inspectScreen(page, 'add-camera');
  await pressMatchingButton(page, 'Show setup code');
  const image = PNG.sync.read(await page.getByRole('img', { name: 'Setup code' }).screenshot());
  return decodeQrCode(image.data, image.width, image.height).data;
}

for (const isColdStart of [false, true]) {
  test(`acceptance check 9: an alarm notification opens the camera in the sensor's room${isColdStart ? ', from a cold start' : ''}`, async ({
    server,
    openApp,
  }) => {
    const scenario = await createSimulatorScenario(server, { hasCamera: true, exitDelaySec: 0 });
    await addScenarioCamera(server, scenario.systemId, {
      name: 'Sofa camera',
      room: 'Living room',
    });
    await scenario.runCommand('arm', { mode: 'away' });
    const page = await openApp({ scenario, role: 'arm' });
    const pushTokenQuery = [
      'SELECT FROM sessions WHERE push_token = $1',
      [scenario.members.arm.pushToken],
    ];
    // The app replaces the scenario's push token with its own.
    await expect
      .poll(async () => (await server.context.pool.query(...pushTokenQuery)).rowCount)
      .toBe(0);

    await scenario.triggerSensor('livingRoomMotion');
    await tapNotification(page, 'Burglar alarm', { isColdStart });
    const cameraScreen = page.getByTestId('camera-screen');
    await expect(cameraScreen.getByRole('heading', { name: 'Sofa camera' })).toBeVisible();
    await expect(cameraScreen.getByRole('button', { name: 'Disarm' })).toBeVisible();
    await expectPlayback(page);
    await hideNotifications(page);
    await inspectScreen(page, 'camera-alarm');

    await pressMatchingButton(cameraScreen, /^Burglar alarm/);
    await expect(page.getByTestId('incident-screen')).toBeVisible();
    await expect(page.locator('video')).toHaveCount(0);
  });
}

test('binds a camera from its rendered code, reconnects it, deletes it and binds it again', async ({
  server,
  openApp,
}) => {
  const simulatorApi = createApiClient(`${server.url}/dev/cameras`);
  const page = await openApp({ scenario: await server.createScenario() });
  const cameraScreen = page.getByTestId('camera-screen');
  await hideNotifications(page);
  await openTab(page, 'Devices');

  const setupCode = await scanSetupCode(page);
  expect(decodeSetupCode(setupCode)).toMatchObject({ ...NETWORK, backendUrl: server.url });
  await inspectScreen(page, 'camera-code');
  const { serial } = (await simulatorApi.post('', { setupCode })).body;
  await pressMatchingButton(page, 'Watch live');
  await expectPlayback(page);
  await expect(cameraScreen.getByText('Online', { exact: true })).toBeVisible();
  await saveScreenshot(page, 'camera');

  await simulatorApi.post(`/${serial}/offline`);
  await server.advanceClock(90);
  await expect(cameraScreen.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
  await inspectScreen(page, 'camera-offline');

  await simulatorApi.post(`/${serial}/online`);
  await pressMatchingButton(page, 'Reconnect');
  await expectPlayback(page);

  await pressMatchingButton(page, 'Camera settings');
  await pressMatchingButton(page, 'Remove device');
  await pressMatchingButton(page.getByRole('dialog'), 'Remove');
  await expect(page.getByText('Porch camera was removed')).toBeVisible();

  await simulatorApi.post('', { setupCode: await scanSetupCode(page), serial });
  await pressMatchingButton(page, 'Watch live');
  await expectPlayback(page);
});
