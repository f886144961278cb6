import type { Device, UpdateDeviceRequest } from '@vakta/core';
import { baseApi } from './baseApi';

type DeviceKey = Pick<Device, 'systemId' | 'id'>;

export const {
  useUpdateDeviceMutation,
  useStartSensorTestMutation,
  useFinishSensorTestMutation,
  useStartDetectorTestMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    updateDevice: build.mutation<Device, { device: DeviceKey; labels: UpdateDeviceRequest }>({
      query: ({ device, labels }) => ({
        method: 'PATCH',
        url: `/systems/${device.systemId}/devices/${device.id}`,
        body: labels,
      }),
    }),
    startSensorTest: build.mutation<void, string>({
      query: (systemId) => ({ method: 'POST', url: `/systems/${systemId}/sensor-test` }),
    }),
    finishSensorTest: build.mutation<void, string>({
      query: (systemId) => ({ method: 'DELETE', url: `/systems/${systemId}/sensor-test` }),
    }),
    startDetectorTest: build.mutation<void, DeviceKey>({
      query: ({ systemId, id }) => ({
        method: 'PUT',
        url: `/systems/${systemId}/sensor-test/detector`,
        body: { deviceId: id },
      }),
    }),
  }),
});
