import { MAX_DEVICE_COUNT, type Device } from '@vakta/core';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, joinDetails, ListScreen, Row, RowGroup } from '../../components';
import { useLanguage, usePermission, useSystemStatus } from '../../hooks';
import type { TabScreenProps } from '../routeTypes';
import { groupByRoom } from './groupByRoom';
import { AddDeviceSheet } from './list/AddDeviceSheet';
import { DeviceRow } from './list/DeviceRow';
import { RemoveDeviceSheet } from './RemoveDeviceSheet';
import { needsAttention, useIsDeviceLive } from './useDeviceCondition';

export function DevicesScreen({ navigation }: TabScreenProps<'Devices'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { system, devices } = useSystemStatus();
  const systemId = system.id;
  const canManage = usePermission('manageDevices');
  const isDeviceLive = useIsDeviceLive();
  const [isAddSheetVisible, setIsAddSheetVisible] = useState(false);
  const [deviceToRemove, setDeviceToRemove] = useState<Device | null>(null);

  const sections = useMemo(
    () =>
      groupByRoom(devices, language).map((group) => ({
        ...group,
        title: group.room || t('devices.noRoom'),
      })),
    [devices, language, t],
  );
  const openDevice = useCallback(
    ({ id, kind }: Device) =>
      navigation.navigate(kind === 'camera' ? 'Camera' : 'DeviceDetail', {
        systemId,
        deviceId: id,
      }),
    [navigation, systemId],
  );
  const showAddSheet = () => setIsAddSheetVisible(true);

  const attentionCount = devices.filter(needsAttention).length;
  const subtitle = joinDetails(
    t('common.countOfMax', { current: devices.length, max: MAX_DEVICE_COUNT }),
    attentionCount > 0 && t('devices.attention', { count: attentionCount }),
  );

  return (
    <>
      <ListScreen
        testID="devices-screen"
        title={t('common.tabs.Devices')}
        subtitle={subtitle}
        headerRight={
          canManage && (
            <IconButton
              icon="plus"
              variant="filled"
              label={t('devices.add.title')}
              onPress={showAddSheet}
            />
          )
        }
        sections={sections}
        renderItem={(device) => (
          <DeviceRow
            device={device}
            isLive={isDeviceLive(device)}
            onPress={openDevice}
            onRemove={canManage ? setDeviceToRemove : undefined}
          />
        )}
        emptyState={
          <EmptyState
            icon="grid"
            title={t('devices.empty.title')}
            message={t(canManage ? 'devices.empty.managerMessage' : 'devices.empty.memberMessage')}
            actionLabel={t('devices.empty.action')}
            onAction={canManage ? showAddSheet : undefined}
          />
        }
        listFooter={
          canManage && devices.some(({ zone }) => zone !== null) ? (
            <RowGroup>
              <Row
                icon="check-circle"
                title={t('sensorTest.title')}
                subtitle={t('sensorTest.subtitle')}
                onPress={() => navigation.navigate('SensorTest', { systemId })}
              />
            </RowGroup>
          ) : null
        }
      />
      {isAddSheetVisible && <AddDeviceSheet onClose={() => setIsAddSheetVisible(false)} />}
      {deviceToRemove && (
        <RemoveDeviceSheet device={deviceToRemove} onClose={() => setDeviceToRemove(null)} />
      )}
    </>
  );
}
