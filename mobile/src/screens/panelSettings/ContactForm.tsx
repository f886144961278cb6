import { MAX_CONTACT_COUNT } from '@vakta/core';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Card, FormOptionChips, FormTextField, RowGroup } from '../../components';
import { useConnection } from '../../hooks';
import { ConfirmedActionRow } from '../shared/ConfirmedActionRow';
import { SubmitButton } from '../shared/SubmitButton';
import { UnsavedChangesGuard } from '../shared/UnsavedChangesGuard';
import { ChannelSwitches } from './ChannelSwitches';
import { ContactTestRow } from './ContactTestRow';
import { SettingsFrame } from './SettingsFrame';
import { useContactForm, type ContactFormOptions } from './useContactForm';

export function ContactForm({ title, ...options }: ContactFormOptions & { title: string }) {
  const { t } = useTranslation();
  const { isOffline } = useConnection();
  const { control, storedContact, positionCount, hasUnsavedChanges, ...form } =
    useContactForm(options);
  const isListFull = positionCount > MAX_CONTACT_COUNT && !form.isSubmitting;

  return (
    <SettingsFrame
      title={title}
      footer={
        <SubmitButton
          label={t('common.save')}
          submission={form}
          isDisabled={isOffline || isListFull}
        />
      }
    >
      <Card gap={16}>
        <FormTextField
          control={control}
          name="label"
          label={t('panelSettings.contacts.label')}
          autoComplete="off"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('auth.fields.phone')}
          autoComplete="off"
          inputMode="tel"
        />
        {positionCount > 1 && (
          <FormOptionChips
            control={control}
            name="order"
            label={t('panelSettings.contacts.order')}
            hint={t('panelSettings.contacts.orderHint')}
            options={Array.from(
              { length: Math.min(positionCount, MAX_CONTACT_COUNT) },
              (_item, value) => ({ value, label: String(value + 1) }),
            )}
          />
        )}
      </Card>
      <Controller
        control={control}
        name="channels"
        render={({ field }) => <ChannelSwitches channels={field.value} onChange={field.onChange} />}
      />
      {isListFull && (
        <Banner
          tone="warning"
          title={t('panelSettings.contacts.listFull', { max: MAX_CONTACT_COUNT })}
        />
      )}
      {storedContact && (
        <RowGroup>
          <ContactTestRow contact={storedContact} isDisabled={isOffline || hasUnsavedChanges} />
          <ConfirmedActionRow
            icon="trash-2"
            isDestructive
            title={t('panelSettings.contacts.remove')}
            question={t('panelSettings.contacts.removeQuestion', { label: storedContact.label })}
            message={t('panelSettings.contacts.removeMessage')}
            confirmLabel={t('common.remove')}
            isDisabled={isOffline}
            onConfirm={form.removeContact}
          />
        </RowGroup>
      )}
      <UnsavedChangesGuard isActive={hasUnsavedChanges} />
    </SettingsFrame>
  );
}
