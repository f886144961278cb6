import { LANGUAGES, SITE_TYPES, updateSystemSchema } from '@vakta/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateSystemMutation } from '../../api/systemsApi';
import { FormDropdown, FormOptionChips, FormTextField, SectionLabel } from '../../components';
import { useConnection, usePatchForm, useSystemStatus } from '../../hooks';
import { FormCard } from '../shared/FormCard';
import { TimeZoneField } from '../shared/TimeZoneField';

export function useSiteForm() {
  const { id: systemId, name, siteType, timeZone, language } = useSystemStatus().system;
  const [updateSystem] = useUpdateSystemMutation();
  const storedValues = useMemo(
    () => ({ name, siteType, timeZone, language }),
    [name, siteType, timeZone, language],
  );
  return usePatchForm(updateSystemSchema, storedValues, (changes) =>
    updateSystem({ systemId, ...changes }).unwrap(),
  );
}

export function SiteForm({ control, ...submission }: ReturnType<typeof useSiteForm>) {
  const { t } = useTranslation();
  const { isOffline } = useConnection();
  return (
    <>
      <SectionLabel title={t('panelSettings.site')} />
      <FormCard
        submitLabel={t('panelSettings.saveSite')}
        submission={submission}
        isDisabled={isOffline}
      >
        <FormTextField
          control={control}
          name="name"
          label={t('systems.addPanel.name')}
          hint={t('systems.addPanel.nameHint')}
        />
        <FormOptionChips
          control={control}
          name="siteType"
          label={t('names.settings.siteType')}
          options={SITE_TYPES.map((value) => ({ value, label: t(`names.siteTypes.${value}`) }))}
        />
        <FormDropdown
          control={control}
          name="language"
          label={t('names.settings.language')}
          hint={t('panelSettings.hints.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`names.languages.${value}`) }))}
        />
        <TimeZoneField control={control} name="timeZone" />
      </FormCard>
    </>
  );
}
