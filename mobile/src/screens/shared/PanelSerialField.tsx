import { normalizeSerial } from '@vakta/core';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import {
  Banner,
  Button,
  FormTextField,
  PermissionSheet,
  Sheet,
  Stack,
  type FieldBinding,
} from '../../components';
import { useServices } from '../../hooks';

const Preview = styled.View`
  height: 260px;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: black;
`;

const Target = styled.View`
  position: absolute;
  top: 40px;
  align-self: center;
  width: 180px;
  height: 180px;
  border: 3px solid white;
  border-radius: ${({ theme }) => theme.radii.card}px;
`;

interface ScannerSheetProps {
  onSerial: (serial: string) => void;
  onClose: () => void;
}

function ScannerSheet({ onSerial, onClose }: ScannerSheetProps) {
  const { t } = useTranslation();
  const { Viewfinder } = useServices().scanner;
  const [hasInvalidCode, setHasWrongCode] = useState(false);

  function handleScan(text: string): void {
    const serial = normalizeSerial(text);
    if (serial) onSerial(serial);
    else setHasWrongCode(true);
  }

  return (
    <Sheet
      isVisible
      title={t('systems.serial.scan')}
      message={t('systems.serial.scanInstruction')}
      onClose={onClose}
    >
      <Preview>
        <Viewfinder onScan={handleScan} />
        <Target />
      </Preview>
      {hasInvalidCode && <Banner tone="warning" message={t('systems.serial.wrongCode')} />}
    </Sheet>
  );
}

/** A panel serial, typed or scanned from the label. */
export function PanelSerialField<Values extends FieldValues>(binding: FieldBinding<Values>) {
  const { t } = useTranslation();
  const { scanner } = useServices();
  const { field } = useController(binding);
  const [step, setStep] = useState<'idle' | 'explaining' | 'scanning' | 'denied'>('idle');

  async function requestPermission(): Promise<void> {
    setStep('idle');
    setStep((await scanner.requestPermission()) ? 'scanning' : 'denied');
  }

  return (
    <Stack gap={8}>
      <FormTextField
        {...binding}
        label={t('systems.serial.label')}
        hint={t('systems.serial.hint')}
        placeholder="VK-XXXX-XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button
        label={t('systems.serial.scan')}
        icon={{ material: 'qrcode-scan' }}
        variant="tinted"
        onPress={async () => setStep((await scanner.hasPermission()) ? 'scanning' : 'explaining')}
      />
      {step === 'denied' && (
        <Banner
          tone="warning"
          message={t('systems.serial.permissionDenied')}
          actionLabel={t('common.openSettings')}
          onAction={() => {
            setStep('idle');
            void scanner.openSettings();
          }}
        />
      )}
      <PermissionSheet
        isVisible={step === 'explaining'}
        icon="camera"
        title={t('systems.serial.permissionTitle')}
        message={t('systems.serial.permissionMessage')}
        onContinue={requestPermission}
        onClose={() => setStep('idle')}
      />
      {step === 'scanning' && (
        <ScannerSheet
          onSerial={(serial) => {
            field.onChange(serial);
            setStep('idle');
          }}
          onClose={() => setStep('idle')}
        />
      )}
    </Stack>
  );
}
