import { assertDisarmed, assertPanelOnline, rejectField } from '../../commands/preconditions';
import { VaktaError } from '../../errors';
import { DETECTOR_TEST_TIMEOUT_SEC, SENSOR_TEST_TIMEOUT_SEC } from '../../limits';
import type { Actor } from '../../schemas/events';
import type { AlarmDevice } from '../alarmState';
import { isAlwaysActive, isWalkTestSensor } from '../armFaults';
import { removeItems, type Transition } from '../transition';

function getRunningTest(transition: Transition) {
  const { sensorTest } = transition.state;
  return transition.isDue(sensorTest?.deadline) ? null : sensorTest;
}

/** Does nothing if a test is running. */
export function startSensorTest(transition: Transition, actor: Actor): void {
  assertPanelOnline(transition);
  assertDisarmed(transition);
  expireSensorTest(transition);
  if (transition.state.sensorTest) return;
  transition.updateState({
    sensorTest: {
      startedAt: transition.now,
      deadline: transition.getTimeAfter(SENSOR_TEST_TIMEOUT_SEC),
      responses: [],
      selectedDetector: null,
      actor,
    },
  });
  transition.recordEvent({ code: 'sensor_test_started', params: {}, actor });
}

/** Without `actor`, the result names the member who started the test. */
export function finishSensorTest(transition: Transition, actor?: Actor): void {
  const { sensorTest, devices } = transition.state;
  if (!sensorTest) return;
  const respondedIds = sensorTest.responses.map(({ deviceId }) => deviceId);
  const missingDeviceNames = devices
    .filter((device) => isWalkTestSensor(device) && !respondedIds.includes(device.id))
    .map(({ name }) => name);
  transition.updateState({ sensorTest: null });
  transition.recordEvent({
    code: 'sensor_test_finished',
    params: { respondedCount: respondedIds.length, missingDeviceNames },
    actor: actor ?? sensorTest.actor,
  });
}

export function expireSensorTest(transition: Transition): void {
  const sensorTest = getRunningTest(transition);
  if (!sensorTest) return finishSensorTest(transition);
  if (transition.isDue(sensorTest.selectedDetector?.deadline)) {
    transition.updateState({ sensorTest: { ...sensorTest, selectedDetector: null } });
  }
}

export function startDetectorTest(transition: Transition, deviceId: string, actor: Actor): void {
  const device = transition.getDevice(deviceId);
  const sensorTest = getRunningTest(transition);
  if (!sensorTest) throw new VaktaError('sensor_test_inactive', 'no sensor test is running');
  if (!isAlwaysActive(device)) {
    rejectField('deviceId', `name a smoke, water, panic or 24-hour zone; received ${deviceId}`);
  }
  assertPanelOnline(transition);
  const deadline = transition.getTimeAfter(DETECTOR_TEST_TIMEOUT_SEC);
  transition.updateState({
    sensorTest: {
      ...sensorTest,
      // The detector gets its whole period, or a trigger meant as a test would alert everyone.
      deadline:
        Date.parse(deadline) > Date.parse(sensorTest.deadline) ? deadline : sensorTest.deadline,
      selectedDetector: { deviceId, deadline },
    },
  });
  transition.recordEvent({ code: 'detector_test_started', params: {}, actor, device });
}

/** Records the sensor's response. Returns true for the selected detector, which must not alarm. */
export function consumeTestTrigger(transition: Transition, sensor: AlarmDevice): boolean {
  const sensorTest = getRunningTest(transition);
  if (!sensorTest) return false;
  const { selectedDetector, responses, actor } = sensorTest;
  const isSelected =
    selectedDetector?.deviceId === sensor.id && !transition.isDue(selectedDetector.deadline);
  if (!isSelected && !isWalkTestSensor(sensor)) return false;

  transition.updateState({
    sensorTest: {
      ...sensorTest,
      selectedDetector: isSelected ? null : selectedDetector,
      responses: [
        ...removeItems(responses, ({ deviceId }) => deviceId === sensor.id),
        { deviceId: sensor.id, respondedAt: transition.now, signal: sensor.signal },
      ],
    },
  });
  if (isSelected) {
    transition.recordEvent({ code: 'detector_tested', params: {}, actor, device: sensor });
  }
  return isSelected;
}
