import { updateDeviceSchema, type Device } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useUpdateDeviceMutation } from '../../../api/devicesApi';
import { ConfirmationSheet, FormTextField } from '../../../components';
import { useSchemaForm } from '../../../hooks';
import { RoomField } from '../RoomField';

export function RenameDeviceSheet({ device, onClose }: { device: Device; onClose: () => void }) {
  const { t } = useTranslation();
  const [updateDevice] = useUpdateDeviceMutation();
  const { control, submitForm, isSubmitting, formError } = useSchemaForm(updateDeviceSchema, {
    defaultValues: { name: device.name, room: device.room },
    onSubmit: (labels) => updateDevice({ device, labels }).unwrap().then(onClose),
  });
  return (
    <ConfirmationSheet
      isVisible
      title={t('devices.detail.rename')}
      confirmLabel={t('common.save')}
      isPending={isSubmitting}
      error={formError}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('names.settings.name')}
        autoComplete="off"
      />
      <RoomField control={control} name="room" />
    </ConfirmationSheet>
  );
}
