import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  GeofenceReport,
  GeofenceState,
  LocationAccess,
} from '../../platform/location/locationService';
import type { NotificationPermission } from '../../platform/push/pushService';
import { systemRemoved } from './systemsSlice';

export const REMINDER_DIRECTIONS = ['leave', 'return'] as const;
export type ReminderDirection = (typeof REMINDER_DIRECTIONS)[number];

export interface PhoneAccess extends LocationAccess {
  notificationPermission: NotificationPermission;
}

interface Reminder {
  isEnabled: boolean;
  /** Server time. */
  presentedAtMs?: number;
}

interface RemindersState {
  bySystemId: Record<string, Record<ReminderDirection, Reminder>>;
  /** The monitored regions by id. `state` is null until the first report, which is the baseline. */
  regions: Record<string, { systemId: string; state: GeofenceState | null }>;
  access: PhoneAccess | null;
  hasRegistrationFailed: boolean;
}

type ReminderAction<Fields> = PayloadAction<
  { systemId: string; direction: ReminderDirection } & Fields
>;

const initialState: RemindersState = {
  bySystemId: {},
  regions: {},
  access: null,
  hasRegistrationFailed: false,
};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    reminderUpdated(
      state,
      { payload: { systemId, direction, ...fields } }: ReminderAction<Partial<Reminder>>,
    ) {
      state.bySystemId[systemId] ??= { leave: { isEnabled: false }, return: { isEnabled: false } };
      Object.assign(state.bySystemId[systemId][direction], fields);
    },
    accessChecked(state, { payload }: PayloadAction<PhoneAccess>) {
      state.access = payload;
    },
    registrationStarted(state, { payload }: PayloadAction<{ id: string; systemId: string }[]>) {
      state.regions = Object.fromEntries(
        payload.map(({ id, systemId }) => [id, state.regions[id] ?? { systemId, state: null }]),
      );
    },
    registrationFinished(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasRegistrationFailed = payload.hasFailed;
    },
    geofenceReported(state, { payload }: PayloadAction<GeofenceReport>) {
      const region = state.regions[payload.regionId];
      if (region) region.state = payload.state;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(systemRemoved, (state, { payload: systemId }) => {
      delete state.bySystemId[systemId];
    }),
});

export const {
  reminderUpdated,
  accessChecked,
  registrationStarted,
  registrationFinished,
  geofenceReported,
} = remindersSlice.actions;
