import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, SwitchRow } from '../../components';
import { useAppDispatch, useAppSelector, useServices } from '../../hooks';
import { hasLocationPermission } from '../../platform/location/locationService';
import { selectIsInForeground } from '../../store/slices/connectionSlice';
import { positionSharingChanged, selectIsPositionShared } from '../../store/slices/emergencySlice';
import { usePositionPermission } from './usePositionPermission';

/** The consent to attach the position to every emergency. Shown as off without the permission. */
export function PositionSharingSetting() {
  const { t } = useTranslation();
  const { location } = useServices();
  const dispatch = useAppDispatch();
  const isShared = useAppSelector(selectIsPositionShared);
  const isInForeground = useAppSelector(selectIsInForeground);
  const [isPermitted, setIsPermitted] = useState(true);
  const { ensurePermission, permissionSheet } = usePositionPermission(() => {
    setIsPermitted(true);
    dispatch(positionSharingChanged(true));
  });

  useEffect(() => {
    if (isInForeground) void location.getAccess().then(hasLocationPermission).then(setIsPermitted);
  }, [isInForeground, location]);

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="map-pin"
          title={t('emergency.position.share')}
          subtitle={t('emergency.position.settingHint')}
          value={isShared && isPermitted}
          onChange={(isOn) => (isOn ? ensurePermission() : dispatch(positionSharingChanged(false)))}
        />
      </RowGroup>
      {permissionSheet}
    </>
  );
}
