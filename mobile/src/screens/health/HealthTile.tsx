import { MAX_SIGNAL_LEVEL } from '@vakta/core';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Stack, Text, Touchable, useIsLargeText } from '../../components';
import { METRIC_DEFINITIONS, type Reading } from './metrics';
import { ReadingGlyph } from './ReadingGlyph';
import { useReadingFormatter } from './useReadingFormatter';

const Surface = styled.View<{ $isLastKnown: boolean }>`
  flex-grow: 1;
  align-items: center;
  padding: 10px 2px 12px;
  border-radius: ${({ theme }) => theme.radii.tile}px;
  border-width: 1px;
  border-style: ${({ $isLastKnown }) => ($isLastKnown ? 'dashed' : 'solid')};
  border-color: ${({ theme, $isLastKnown }) => theme.colors[$isLastKnown ? 'outline' : 'border']};
  background-color: ${({ theme, $isLastKnown }) => theme.colors[$isLastKnown ? 'background' : 'surface']};
`;

interface HealthTileProps {
  reading: Reading;
  isLastKnown: boolean;
  onPress: () => void;
}

export function HealthTile({ reading, isLastKnown, onPress }: HealthTileProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { metric, value, isWarning } = reading;
  const valueText = useReadingFormatter()(metric, value);
  const caption = t(`health.metrics.${metric}.${isWarning ? 'warning' : 'label'}`);
  const spokenValue =
    metric === 'signal'
      ? t('health.spokenSignal', { level: String(value), max: MAX_SIGNAL_LEVEL })
      : valueText;
  const spokenLabel = clsx(
    `${t(`health.metrics.${metric}.title`)}: ${value === null ? t('health.unknown') : spokenValue}.`,
    isWarning && metric !== 'mains' && `${caption}.`,
    isLastKnown && value !== null && `${t('common.lastKnownLabel')}.`,
  );
  const normalColor = isLastKnown || value === null ? 'textSecondary' : 'text';

  return (
    <Touchable
      onPress={onPress}
      aria-label={spokenLabel}
      style={{ flexGrow: 1, flexBasis: isLargeText ? '40%' : 0, minWidth: 0 }}
    >
      <Surface $isLastKnown={isLastKnown}>
        <Stack justify="center" style={{ height: 22, marginBottom: 4 }}>
          <ReadingGlyph reading={reading} isLastKnown={isLastKnown} />
        </Stack>
        <Text
          variant="button"
          color={isWarning ? METRIC_DEFINITIONS[metric].warningTone : normalColor}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={{ fontSize: 15, letterSpacing: -0.3 }}
        >
          {valueText}
        </Text>
        <Text variant="caption" align="center">
          {caption}
        </Text>
      </Surface>
    </Touchable>
  );
}
