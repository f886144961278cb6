import type { CommandPayloads } from '@vakta/core';
import type { FieldValues } from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import { useCommand } from './useCommand';
import { usePatchForm } from './usePatchForm';

/** A form that saves with `parameter_save`: a device's parameters, or without `deviceId` the panel's. */
export function useParameterForm<Values extends FieldValues>(
  schema: AnyObjectSchema,
  storedValues: Values,
  deviceId?: string,
) {
  const { sendCommand } = useCommand();
  return usePatchForm(schema, storedValues, async (params) => {
    const payload = { deviceId, params } as CommandPayloads['parameter_save'];
    const { error } = await sendCommand({ action: 'parameter_save', payload });
    if (error) throw error;
  });
}
