import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { SystemStatus, SystemSummary } from '@vakta/core';

/** A status without `serverTime`, so that its identity changes only with its content. */
export type StatusSnapshot = Omit<SystemStatus, 'serverTime'>;

interface SystemsState {
  /** `updatedAtMs` is server time. */
  list: { items: SystemSummary[]; updatedAtMs: number } | null;
  statuses: Record<string, { status: StatusSnapshot; updatedAtMs: number }>;
  lastSystemId: string | null;
  /** Server time minus the phone's time. */
  serverTimeOffsetMs: number;
}

/** Smaller differences are network jitter, which would make countdowns stutter. */
const OFFSET_TOLERANCE_MS = 400;

const initialState: SystemsState = {
  list: null,
  statuses: {},
  lastSystemId: null,
  serverTimeOffsetMs: 0,
};

const addReceiptTime = <Payload>(payload: Payload) => ({
  payload,
  meta: { receivedAtMs: Date.now() },
});
type ResponseAction<Payload> = PayloadAction<Payload, string, { receivedAtMs: number }>;

export const systemsSlice = createSlice({
  name: 'systems',
  initialState,
  reducers: {
    statusReceived: {
      prepare: addReceiptTime<SystemStatus>,
      reducer(state, { payload: { serverTime, ...status }, meta }: ResponseAction<SystemStatus>) {
        const updatedAtMs = Date.parse(serverTime);
        const previousStatus = original(state)?.statuses[status.system.id]?.status;
        const nextStatus = copyWithStructuralSharing(previousStatus, status);
        state.statuses[status.system.id] = { status: nextStatus, updatedAtMs };
        const summary = state.list?.items.find(({ id }) => id === status.system.id);
        if (summary && nextStatus !== previousStatus) {
          const { system, role, activeIncidents } = status;
          Object.assign(summary, system, { role, activeIncidents });
        }
        const offsetMs = updatedAtMs - meta.receivedAtMs;
        if (Math.abs(offsetMs - state.serverTimeOffsetMs) > OFFSET_TOLERANCE_MS) {
          state.serverTimeOffsetMs = offsetMs;
        }
      },
    },
    systemListReceived: {
      prepare: addReceiptTime<SystemSummary[]>,
      reducer(state, { payload, meta }: ResponseAction<SystemSummary[]>) {
        state.list = {
          items: copyWithStructuralSharing(original(state)?.list?.items, payload),
          updatedAtMs: meta.receivedAtMs + state.serverTimeOffsetMs,
        };
      },
    },
    systemCacheCleared: () => initialState,
    systemOpened(state, { payload }: PayloadAction<string>) {
      state.lastSystemId = payload;
    },
    /** The user has no access any more. Navigation closes the system's screens. */
    systemRemoved(state, { payload: systemId }: PayloadAction<string>) {
      delete state.statuses[systemId];
      if (state.list) state.list.items = state.list.items.filter(({ id }) => id !== systemId);
      if (state.lastSystemId === systemId) state.lastSystemId = null;
    },
  },
  selectors: {
    selectSystems: (state) => state.list?.items,
    selectStatus: (state, systemId: string) => state.statuses[systemId]?.status,
    selectServerTimeOffsetMs: (state) => state.serverTimeOffsetMs,
  },
});

export const {
  statusReceived,
  systemListReceived,
  systemCacheCleared,
  systemOpened,
  systemRemoved,
} = systemsSlice.actions;
export const { selectSystems, selectStatus, selectServerTimeOffsetMs } = systemsSlice.selectors;
