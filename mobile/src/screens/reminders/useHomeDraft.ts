import type { UpdateSystemRequest } from '@vakta/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateSystemMutation } from '../../api/systemsApi';
import { useAppDispatch, usePermission, useSystemStatus, useToast } from '../../hooks';
import { fetchSystemStatus } from '../../store/systemThunks';

type HomeChanges = Pick<UpdateSystemRequest, 'homeLat' | 'homeLng' | 'homeRadiusM'>;

/** The system's home location and radius, with this screen's unsaved changes applied. */
export function useHomeDraft() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast, showError } = useToast();
  const { system } = useSystemStatus();
  const canEdit = usePermission('manageSettings');
  const [updateSystem] = useUpdateSystemMutation();
  const [changes, setChanges] = useState<HomeChanges>({});
  const [isSaving, setIsSaving] = useState(false);
  const { homeLat, homeLng, homeRadiusM } = { ...system, ...(canEdit && changes) };

  return {
    canEdit,
    isSaving,
    center: homeLat === null || homeLng === null ? null : { lat: homeLat, lng: homeLng },
    radiusM: homeRadiusM,
    hasChanges:
      homeLat !== system.homeLat ||
      homeLng !== system.homeLng ||
      homeRadiusM !== system.homeRadiusM,
    addChanges: (fields: HomeChanges) => setChanges((previous) => ({ ...previous, ...fields })),
    discardChanges: () => setChanges({}),
    async saveChanges(): Promise<void> {
      setIsSaving(true);
      const { error } = await updateSystem({ systemId: system.id, ...changes });
      if (error) {
        showError(error);
      } else {
        // The draft stays until the status has the saved values, so the map does not jump back.
        await dispatch(fetchSystemStatus(system.id));
        setChanges((latest) => (latest === changes ? {} : latest));
        showToast(t('common.saved'));
      }
      setIsSaving(false);
    },
  };
}

export type HomeDraft = ReturnType<typeof useHomeDraft>;
