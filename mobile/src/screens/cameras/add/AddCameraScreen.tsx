import {
  cameraBindSchema,
  encodeSetupCode,
  getDefaultDeviceName,
  wifiNetworkSchema,
} from '@vakta/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Screen } from '../../../components';
import {
  useCommand,
  useConnection,
  useLanguage,
  useSchemaForm,
  useServices,
  useSystemStatus,
} from '../../../hooks';
import type { ScreenProps } from '../../routeTypes';
import { SubmitButton } from '../../shared/SubmitButton';
import { UnsavedChangesGuard } from '../../shared/UnsavedChangesGuard';
import { BindProgress, type BindAttempt } from './BindProgress';
import { CameraFields } from './CameraFields';

const formSchema = cameraBindSchema.concat(wifiNetworkSchema);

export function AddCameraScreen({ navigation }: ScreenProps<'AddCamera'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { apiUrl } = useServices();
  const { isOffline } = useConnection();
  const { sendCommand } = useCommand();
  const deviceNames = useSystemStatus().devices.map(({ name }) => name);
  // The Wi-Fi password stays in component state, so it reaches neither the store nor the backend.
  const [attempt, setAttempt] = useState<BindAttempt | null>(null);

  const { control, hasUnsavedChanges, ...submission } = useSchemaForm(formSchema, {
    defaultValues: {
      name: getDefaultDeviceName('camera', deviceNames, language),
      room: '',
      ssid: '',
      password: '',
    },
    async onSubmit({ name, room, ssid, password }) {
      const { data: command, error } = await sendCommand(
        { action: 'camera_bind', payload: { name, room } },
        { handledErrors: 'all' },
      );
      // The response to a resent request has no token.
      if (!command?.bindToken) throw error ?? { code: 'network_error' };
      const { bindToken } = command;
      const setupCode = encodeSetupCode({ ssid, password, bindToken, backendUrl: apiUrl });
      setAttempt({ command, setupCode });
    },
  });

  const screenProps = { title: t('cameras.add.title'), onBack: navigation.goBack };

  if (attempt) {
    return (
      // The key resets the scroll position and the previous attempt's query.
      <Screen key={attempt.command.id} {...screenProps}>
        {!!submission.formError && <Banner tone="error" message={submission.formError} />}
        <BindProgress
          {...attempt}
          isRetrying={submission.isSubmitting}
          onRetry={submission.submitForm}
          onEdit={() => setAttempt(null)}
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...screenProps}
      subtitle={t('cameras.add.introduction')}
      footer={
        <SubmitButton
          label={t('cameras.add.showCode')}
          submission={submission}
          isDisabled={isOffline}
        />
      }
    >
      <CameraFields control={control} />
      <UnsavedChangesGuard isActive={hasUnsavedChanges} />
    </Screen>
  );
}
