import type { CameraStream, Command } from '@vakta/core';
import { baseApi } from './baseApi';

export const { useGetCameraStreamQuery, useGetBindCommandQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getCameraStream: build.query<CameraStream, { systemId: string; deviceId: string }>({
      query: ({ systemId, deviceId }) => `/systems/${systemId}/devices/${deviceId}/stream`,
      // A cached URL may have expired.
      keepUnusedDataFor: 0,
    }),
    getBindCommand: build.query<Command, { systemId: string; commandId: string }>({
      query: ({ systemId, commandId }) => `/systems/${systemId}/commands/${commandId}`,
    }),
  }),
});
