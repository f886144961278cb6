import {
  ENTRY_DELAY_SEC,
  EXIT_DELAY_SEC,
  panelSettingsSchema,
  SIREN_SEC,
  SIREN_VOLUMES,
} from '@vakta/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FormNumberField, FormOptionChips, SectionLabel } from '../../components';
import { useCanConfigurePanel, useParameterForm, useSystemStatus } from '../../hooks';
import { DisarmRequiredBanner } from '../shared/DisarmRequiredBanner';
import { FormCard } from '../shared/FormCard';

const DURATION_FIELDS = [
  ['entryDelaySec', ENTRY_DELAY_SEC],
  ['exitDelaySec', EXIT_DELAY_SEC],
  ['sirenSec', SIREN_SEC],
] as const;

export function usePanelParameterForm() {
  const { entryDelaySec, exitDelaySec, sirenSec, sirenVolume } = useSystemStatus().system;
  const storedValues = useMemo(
    () => ({ entryDelaySec, exitDelaySec, sirenSec, sirenVolume }),
    [entryDelaySec, exitDelaySec, sirenSec, sirenVolume],
  );
  return useParameterForm(panelSettingsSchema, storedValues);
}

export function PanelParameterForm({
  control,
  ...submission
}: ReturnType<typeof usePanelParameterForm>) {
  const { t } = useTranslation();
  const isDisabled = !useCanConfigurePanel();
  return (
    <>
      <SectionLabel title={t('panelSettings.delaysAndSiren')} />
      <DisarmRequiredBanner message={t('panelSettings.disarmFirst')} />
      <FormCard submitLabel={t('common.save')} submission={submission} isDisabled={isDisabled}>
        {DURATION_FIELDS.map(([name, { min, max }]) => (
          <FormNumberField
            key={name}
            control={control}
            name={name}
            label={t(`names.settings.${name}`)}
            hint={t(`panelSettings.hints.${name}`, { min, max })}
            unit={t('panelSettings.seconds')}
            isDisabled={isDisabled}
          />
        ))}
        <FormOptionChips
          control={control}
          name="sirenVolume"
          label={t('names.settings.sirenVolume')}
          options={SIREN_VOLUMES.map((value) => ({ value, label: t(`names.levels.${value}`) }))}
          isDisabled={isDisabled}
        />
      </FormCard>
    </>
  );
}
