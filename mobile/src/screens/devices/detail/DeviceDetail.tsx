import { useNavigation } from '@react-navigation/native';
import { deviceParamsSchema, type Device } from '@vakta/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconButton,
  joinDetails,
  Row,
  RowGroup,
  Screen,
  SectionLabel,
} from '../../../components';
import { useCanConfigurePanel, useParameterForm, usePermission } from '../../../hooks';
import { DisarmRequiredBanner } from '../../shared/DisarmRequiredBanner';
import { UnsavedChangesGuard } from '../../shared/UnsavedChangesGuard';
import { RemoveDeviceSheet } from '../RemoveDeviceSheet';
import { DeviceReadings } from './DeviceReadings';
import { ParameterFields, ParameterSummary } from './parameters';
import { RenameDeviceSheet } from './RenameDeviceSheet';

export function DeviceDetail({ device }: { device: Device }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = usePermission('manageDevices');
  const canEditParameters = usePermission('manageSettings');
  const canConfigurePanel = useCanConfigurePanel();
  const [visibleSheet, setVisibleSheet] = useState<'rename' | 'remove' | null>(null);
  const { id: deviceId, systemId, kind } = device;
  const { control, submitForm, isSubmitting, hasUnsavedChanges } = useParameterForm(
    deviceParamsSchema,
    device.params,
    deviceId,
  );
  const closeSheet = () => setVisibleSheet(null);

  return (
    <Screen
      testID="device-detail-screen"
      title={device.name}
      subtitle={joinDetails(t(`names.deviceKinds.${kind}`), device.room)}
      onBack={navigation.goBack}
      headerRight={
        canManage && (
          <IconButton
            icon="edit-2"
            variant="tinted"
            label={t('devices.detail.rename')}
            onPress={() => setVisibleSheet('rename')}
          />
        )
      }
      footer={
        (hasUnsavedChanges || isSubmitting) && (
          <Button
            label={t('common.save')}
            onPress={submitForm}
            isPending={isSubmitting}
            isDisabled={!canConfigurePanel}
          />
        )
      }
    >
      <DeviceReadings device={device} />
      {kind === 'camera' ? (
        <Button
          icon="video"
          label={t('devices.detail.openCamera')}
          onPress={() => navigation.navigate('Camera', { systemId, deviceId }, { pop: true })}
        />
      ) : (
        <>
          <SectionLabel title={t('common.tabs.Settings')} />
          {canEditParameters ? (
            <>
              <DisarmRequiredBanner message={t('devices.detail.disarmRequired')} />
              <ParameterFields kind={kind} control={control} isDisabled={!canConfigurePanel} />
            </>
          ) : (
            <ParameterSummary device={device} />
          )}
        </>
      )}
      {canManage && (
        <RowGroup>
          <Row
            icon="trash-2"
            isDestructive
            title={t('devices.detail.remove')}
            onPress={() => setVisibleSheet('remove')}
          />
        </RowGroup>
      )}
      {visibleSheet === 'rename' && <RenameDeviceSheet device={device} onClose={closeSheet} />}
      {visibleSheet === 'remove' && <RemoveDeviceSheet device={device} onClose={closeSheet} />}
      <UnsavedChangesGuard isActive={hasUnsavedChanges} />
    </Screen>
  );
}
