import { CAMERA_BIND_TIMEOUT_SEC } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import styled from 'styled-components/native';
import { Card, CountdownRing, Inline, Stack, Text } from '../../../components';

const MAX_CODE_SIZE_DP = 320;
/** The gutters, and the card's padding and border. */
const HORIZONTAL_INSET_DP = 66;

const CodeFrame = styled.View`
  align-self: center;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radii.input}px;
`;

/** The code is black on white in both themes, because cameras do not read an inverted one. */
export function SetupCode({ payload, remainingSec }: { payload: string; remainingSec: number }) {
  const { t } = useTranslation();
  const size = Math.min(MAX_CODE_SIZE_DP, useWindowDimensions().width - HORIZONTAL_INSET_DP);
  return (
    <Card gap={12}>
      <Stack gap={4}>
        <Text variant="heading" align="center" role="heading" aria-level={2}>
          {t('cameras.add.scanTitle')}
        </Text>
        <Text variant="secondary" align="center">
          {t('cameras.add.scanMessage')}
        </Text>
      </Stack>
      <CodeFrame accessible role="img" aria-label={t('cameras.add.codeLabel')}>
        <QRCode value={payload} size={size} quietZone={size / 10} />
      </CodeFrame>
      <Inline justify="center">
        <CountdownRing remainingSec={remainingSec} totalSec={CAMERA_BIND_TIMEOUT_SEC} size={72} />
        <Text variant="bodyStrong">{t('cameras.add.waiting')}</Text>
      </Inline>
    </Card>
  );
}
