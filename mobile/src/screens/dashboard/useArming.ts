import {
  findArmWarnings,
  getTargetMode,
  type ArmedMode,
  type ArmMode,
  type CommandRequest,
} from '@vakta/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand, useSystemStatus, useToast } from '../../hooks';

type ArmRequest = Extract<CommandRequest, { action: 'arm' | 'bypass' }>;

export interface ArmRefusal {
  mode: ArmedMode;
  /** The sensors that blocked arming. */
  deviceIds: string[];
  /** A bypass was refused, because a fault appeared after the previous list was shown. */
  hasNewFaults: boolean;
}

export function useArming() {
  const { t } = useTranslation();
  const { system, devices } = useSystemStatus();
  const { showToast } = useToast();
  const { sendCommand, pendingRequest } = useCommand();
  const [refusal, setRefusal] = useState<ArmRefusal | null>(null);
  // An open fault list must not cover an alarm, an entry delay or another member's mode change.
  const stateKey = `${system.armState} ${system.entryDeadline}`;
  const [previousStateKey, setPreviousStateKey] = useState(stateKey);
  if (stateKey !== previousStateKey) {
    setPreviousStateKey(stateKey);
    setRefusal(null);
  }
  // Cleared by a disarm, which makes the outcome of an earlier arm request irrelevant.
  const currentArmRequest = useRef<ArmRequest | null>(null);

  async function sendArmRequest(request: ArmRequest): Promise<void> {
    currentArmRequest.current = request;
    setRefusal(null);
    const { data, error } = await sendCommand(request, {
      handledErrors: ['arm_blocked', 'command_superseded'],
    });
    if (currentArmRequest.current !== request) return;
    if (error?.code === 'arm_blocked') {
      setRefusal({
        mode: request.payload.mode,
        deviceIds: (error.details?.faults ?? []).map(({ deviceId }) => deviceId),
        hasNewFaults: request.action === 'bypass',
      });
    }
    const warningIds = findArmWarnings(devices).map(({ deviceId }) => deviceId);
    if (data && warningIds.length > 0) {
      const names = devices.filter(({ id }) => warningIds.includes(id)).map(({ name }) => name);
      showToast(t('dashboard.armedWithWarnings', { names: names.join(', ') }), 'warning');
    }
  }

  function armSystem(mode: ArmedMode, bypassedDeviceIds: string[] = []): void {
    void sendArmRequest(
      bypassedDeviceIds.length > 0
        ? { action: 'bypass', payload: { mode, deviceIds: bypassedDeviceIds } }
        : { action: 'arm', payload: { mode } },
    );
  }

  function selectMode(mode: ArmMode): void {
    if (mode === 'disarmed') {
      currentArmRequest.current = null;
      void sendCommand({ action: 'disarm', payload: {} });
    } else {
      armSystem(mode);
    }
  }

  return {
    pendingMode: pendingRequest && getTargetMode(pendingRequest),
    refusal,
    selectMode,
    armSystem,
    dismissRefusal: () => setRefusal(null),
  };
}
