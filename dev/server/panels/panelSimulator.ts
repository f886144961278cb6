import type { CancelTimer, Clock } from '@vakta/backend/clock';
import {
  HEARTBEAT_INTERVAL_SEC,
  TRIGGER_BY_DEVICE_KIND,
  VaktaError,
  type ArmMode,
  type BackendMessage,
  type PanelAckBody,
  type PanelEventBody,
} from '@vakta/core';
import type { PanelReadings, PanelSimulatorState, ZoneReadings } from '../../controlApi';
import type { Simulator } from '../simulator';
import { executePanelCommand } from './panelCommands';
import { createPanelConnection, type PanelCredentials } from './panelConnection';
import { createPanelEventBuffer } from './panelEventBuffer';
import { createPanelReadings, type InitialReadings } from './panelReadings';
import { createPanelRules } from './panelRules';

export interface PanelSimulatorOptions extends PanelCredentials, InitialReadings {
  clock: Clock;
  /** The mode that the panel kept across its reboot. */
  armMode?: ArmMode;
}

/**
 * A control panel and its sensors, on the real protocol. It connects when constructed.
 * A method throws a `VaktaError` for an action that the hardware would not perform.
 */
export class PanelSimulator implements Simulator {
  readonly serial: string;
  private readonly clock: Clock;
  private readonly rules;
  private readonly readings;
  private readonly eventBuffer;
  private readonly connection;
  private cancelHeartbeat: CancelTimer | undefined;
  private isClaimed = false;
  private isIgnoringCommands = false;

  constructor(options: PanelSimulatorOptions) {
    this.serial = options.serial;
    this.clock = options.clock;
    this.rules = createPanelRules(options.clock, options.armMode ?? 'disarmed', (zone) =>
      this.sendEvent({ zone, code: 'alarm' }),
    );
    this.readings = createPanelReadings(options);
    this.eventBuffer = createPanelEventBuffer(options.serial);
    this.connection = createPanelConnection(options, {
      handleMessage: (message) => this.handleMessage(message),
      handleReady: () => {
        this.eventBuffer
          .getReplayEvents(this.rules.getState())
          .forEach(this.connection.sendMessage);
        this.sendStatus();
      },
    });
    this.connect();
  }

  connect(): void {
    this.connection.connect();
  }

  /** The siren and the delays keep working, and events are buffered until `connect`. */
  disconnect(): Promise<void> {
    this.cancelHeartbeat?.();
    return this.connection.disconnect();
  }

  flushMessages(): Promise<boolean> {
    return this.connection.flushMessages();
  }

  stop(): Promise<void> {
    this.rules.stop();
    return this.disconnect();
  }

  getState(): PanelSimulatorState {
    const state = this.rules.getState();
    return {
      serial: this.serial,
      isConnected: this.connection.isConnected(),
      isClaimed: this.isClaimed,
      isIgnoringCommands: this.isIgnoringCommands,
      isSirenOn: this.rules.isSirenOn(),
      armMode: state.armMode,
      learnKind: state.learnMode?.kind ?? null,
      readings: this.readings.getPanelReadings(),
      zones: this.readings.getZones(state),
    };
  }

  /** Motion sensors and panic keys restore at once; doors and detectors on `restoreZone`. */
  triggerZone(zone: string): void {
    const { kind } = this.getSensor(zone);
    const code = kind === 'remote' ? 'panic' : TRIGGER_BY_DEVICE_KIND[kind];
    if (!code) throw new VaktaError('conflict', `zone ${zone} of kind ${kind} cannot trigger`);
    this.emitZoneEvent({ zone, code });
    if (kind === 'motion' || kind === 'panic') this.restoreZone(zone);
  }

  /** Closes a door, clears a detector, and ends tampering. */
  restoreZone(zone: string): void {
    this.emitZoneEvent({ zone: this.getSensor(zone).id, code: 'restore' });
  }

  tamperZone(zone: string): void {
    this.emitZoneEvent({ zone: this.getSensor(zone).id, code: 'tamper' });
  }

  pressRemote(zone: string, mode: ArmMode): void {
    const { kind } = this.getSensor(zone);
    if (kind !== 'remote') {
      throw new VaktaError('conflict', `zone ${zone} has kind ${kind}, not remote`);
    }
    const isDisarm = mode === 'disarmed';
    this.rules.executeRequest(
      isDisarm ? { action: 'disarm', payload: {} } : { action: 'arm', payload: { mode } },
    );
    this.sendEvent({ zone, code: isDisarm ? 'disarm' : `arm_${mode}` });
    this.sendStatus();
  }

  /** Pairs a new sensor of the kind that learn mode is waiting for. Returns its zone. */
  pairSensor(): string {
    const { learnMode, devices } = this.rules.getState();
    if (!learnMode) throw new VaktaError('conflict', `panel ${this.serial} is not in learn mode`);
    const zoneNumbers = devices.map(({ id }) => Number(/\d+$/.exec(id) ?? 0));
    const zone = `d-${Math.max(0, ...zoneNumbers) + 1}`;
    this.emitZoneEvent({ zone, code: 'paired', kind: learnMode.kind });
    return zone;
  }

  setReadings(readings: Partial<PanelReadings>): void {
    this.readings.setPanelReadings(readings);
    this.sendStatus();
  }

  setZoneReadings(zone: string, readings: Partial<ZoneReadings>): void {
    this.readings.setZoneReadings(this.getSensor(zone).id, readings);
    this.sendStatus();
  }

  /** A missing sensor's `lastSeenAgeSec` grows from now, until it is back or sends an event. */
  setZoneMissing(zone: string, isMissing: boolean): void {
    this.readings.setZoneMissing(this.getSensor(zone).id, isMissing, this.clock.now());
    this.sendStatus();
  }

  /** An ignored command is neither executed nor acked. */
  setIgnoringCommands(isIgnoring: boolean): void {
    this.isIgnoringCommands = isIgnoring;
  }

  private getSensor(zone: string) {
    const sensor = this.rules.getState().devices.find((device) => device.zone === zone);
    if (!sensor) throw new VaktaError('not_found', `panel ${this.serial} has no zone ${zone}`);
    return sensor;
  }

  private sendEvent(body: PanelEventBody) {
    const message = this.eventBuffer.addEvent(body, this.clock.now());
    this.connection.sendMessage(message);
    return message;
  }

  private emitZoneEvent(body: PanelEventBody): void {
    const message = this.sendEvent(body);
    this.readings.setZoneMissing(body.zone, false, message.ts);
    this.rules.applyInput({ type: 'panel_message', message }, message.ts);
  }

  private sendStatus(): void {
    this.cancelHeartbeat?.();
    if (!this.connection.isConnected()) return;
    const ts = this.clock.now();
    const body = this.readings.getStatusBody(this.rules.getState(), ts);
    this.connection.sendMessage({ serial: this.serial, ts, type: 'status', body });
    this.cancelHeartbeat = this.clock.setTimer(
      () => this.sendStatus(),
      HEARTBEAT_INTERVAL_SEC * 1000,
    );
  }

  private handleCommand(command: Extract<BackendMessage, { type: 'command' }>): void {
    const { armMode } = this.rules.getState();
    let body: PanelAckBody = { commandId: command.commandId, ok: true };
    try {
      executePanelCommand(this.rules, command, this.eventBuffer.hasEvents());
    } catch (error) {
      if (!(error instanceof VaktaError)) throw error;
      body = { ...body, ok: false, reason: error.code };
    }
    this.connection.sendMessage({ serial: this.serial, ts: this.clock.now(), type: 'ack', body });
    if (this.rules.getState().armMode !== armMode) this.sendStatus();
  }

  private handleMessage(message: BackendMessage): void {
    if (message.type === 'config') {
      this.isClaimed = message.claimed;
      this.rules.applyConfig(message);
      this.sendStatus();
    } else if (message.type === 'command') {
      if (!this.isIgnoringCommands) this.handleCommand(message);
    } else if (message.id !== undefined) {
      this.eventBuffer.removeEvent(message.id);
    }
  }
}
