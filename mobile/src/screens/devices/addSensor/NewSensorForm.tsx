import { deviceParamsSchema, updateDeviceSchema, type Device } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useUpdateDeviceMutation } from '../../../api/devicesApi';
import {
  Banner,
  Card,
  FormSwitchRow,
  FormTextField,
  RowGroup,
  Screen,
  useAnnouncement,
} from '../../../components';
import { useCommand, useSchemaForm, useToast } from '../../../hooks';
import { SubmitButton } from '../../shared/SubmitButton';
import { UnsavedChangesGuard } from '../../shared/UnsavedChangesGuard';
import { RoomField } from '../RoomField';

const newSensorSchema = updateDeviceSchema.concat(deviceParamsSchema.pick(['followsEntryDelay']));

/** Names a sensor that has paired. Leaving the form keeps the sensor under its default name. */
export function NewSensorForm({ device, onClose }: { device: Device; onClose: () => void }) {
  const { t } = useTranslation();
  const [updateDevice] = useUpdateDeviceMutation();
  const { sendCommand } = useCommand();
  const { showToast } = useToast();
  useAnnouncement(t('devices.learn.paired'));

  const { control, hasUnsavedChanges, ...submission } = useSchemaForm(newSensorSchema, {
    defaultValues: { name: device.name, room: device.room, followsEntryDelay: false },
    async onSubmit({ followsEntryDelay, ...labels }) {
      const { name } = await updateDevice({ device, labels }).unwrap();
      if (followsEntryDelay) {
        const payload = { deviceId: device.id, params: { followsEntryDelay } };
        const { error } = await sendCommand(
          { action: 'parameter_save', payload },
          { handledErrors: 'all' },
        );
        if (error) throw error;
      }
      showToast(t('devices.learn.added', { name }));
      onClose();
    },
  });

  return (
    <Screen
      title={t('devices.add.sensor')}
      subtitle={t(`names.deviceKinds.${device.kind}`)}
      onBack={onClose}
      footer={<SubmitButton label={t('common.save')} submission={submission} />}
    >
      <Banner
        tone="success"
        icon="check-circle"
        title={t('devices.learn.paired')}
        message={t('devices.learn.nameHint')}
      />
      <Card gap={16}>
        <FormTextField
          control={control}
          name="name"
          label={t('names.settings.name')}
          autoComplete="off"
          selectTextOnFocus
        />
        <RoomField control={control} name="room" />
      </Card>
      {device.kind === 'motion' && (
        <RowGroup>
          <FormSwitchRow
            control={control}
            name="followsEntryDelay"
            title={t('devices.learn.entryRoute')}
            subtitle={t('devices.parameters.followsEntryDelay')}
          />
        </RowGroup>
      )}
      <UnsavedChangesGuard isActive={hasUnsavedChanges} />
    </Screen>
  );
}
