import {
  DEFAULT_DEVICE_PARAMS,
  SENSITIVITIES,
  type Device,
  type DeviceKind,
  type DeviceParams,
} from '@vakta/core';
import type { Control, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormDropdown,
  FormNumberField,
  FormSwitchRow,
  Row,
  RowGroup,
} from '../../../components';
import { useSystemStatus } from '../../../hooks';

function getParameterNames(kind: DeviceKind) {
  return Object.keys(DEFAULT_DEVICE_PARAMS[kind]) as (keyof DeviceParams)[];
}

interface ParameterFieldsProps {
  kind: DeviceKind;
  control: Control<DeviceParams, unknown, FieldValues>;
  isDisabled: boolean;
}

export function ParameterFields({ kind, control, isDisabled }: ParameterFieldsProps) {
  const { t } = useTranslation();
  const { entryDelaySec } = useSystemStatus().system;
  const names = getParameterNames(kind);
  const switchNames = names.filter(
    (name) => typeof DEFAULT_DEVICE_PARAMS[kind][name] === 'boolean',
  );
  return (
    <>
      {names.includes('entryDelaySec') && (
        <Card>
          <FormNumberField
            control={control}
            name="entryDelaySec"
            label={t('names.settings.entryDelaySec')}
            hint={`${t('devices.parameters.entryDelaySec')} ${t('devices.detail.defaultDelay', { seconds: entryDelaySec })}`}
            placeholder={t('devices.detail.defaultDelayPlaceholder')}
            unit="s"
            editable={!isDisabled}
          />
        </Card>
      )}
      {names.includes('sensitivity') && (
        <Card>
          <FormDropdown
            control={control}
            name="sensitivity"
            label={t('names.settings.sensitivity')}
            hint={t('devices.parameters.sensitivity')}
            options={SENSITIVITIES.map((value) => ({ value, label: t(`names.levels.${value}`) }))}
            isDisabled={isDisabled}
          />
        </Card>
      )}
      <RowGroup>
        {switchNames.map((name) => (
          <FormSwitchRow
            key={name}
            control={control}
            name={name}
            title={t(`names.settings.${name}`)}
            subtitle={t(`devices.parameters.${name}`)}
            isDisabled={isDisabled}
          />
        ))}
      </RowGroup>
    </>
  );
}

/** The stored parameters, for members who cannot change them. */
export function ParameterSummary({ device: { kind, params } }: { device: Device }) {
  const { t } = useTranslation();
  const { entryDelaySec } = useSystemStatus().system;

  function formatValue(value: DeviceParams[keyof DeviceParams]): string {
    if (typeof value === 'boolean') return t(value ? 'devices.detail.on' : 'devices.detail.off');
    return typeof value === 'string'
      ? t(`names.levels.${value}`)
      : `${value ?? entryDelaySec}\u00a0s`;
  }

  return (
    <RowGroup>
      {getParameterNames(kind).map((name) => (
        <Row
          key={name}
          title={t(`names.settings.${name}`)}
          subtitle={t(`devices.parameters.${name}`)}
          value={formatValue(params[name])}
        />
      ))}
    </RowGroup>
  );
}
