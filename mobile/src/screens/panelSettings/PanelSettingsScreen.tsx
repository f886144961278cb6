import { useTranslation } from 'react-i18next';
import { UnsavedChangesGuard } from '../shared/UnsavedChangesGuard';
import { ContactList } from './ContactList';
import { PanelParameterForm, usePanelParameterForm } from './PanelParameterForm';
import { SettingsFrame } from './SettingsFrame';
import { SiteForm, useSiteForm } from './SiteForm';

export function PanelSettingsScreen() {
  const { t } = useTranslation();
  const parameterForm = usePanelParameterForm();
  const siteForm = useSiteForm();
  return (
    <SettingsFrame title={t('panelSettings.title')}>
      <PanelParameterForm {...parameterForm} />
      <ContactList />
      <SiteForm {...siteForm} />
      <UnsavedChangesGuard
        isActive={parameterForm.hasUnsavedChanges || siteForm.hasUnsavedChanges}
      />
    </SettingsFrame>
  );
}
