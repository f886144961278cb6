import { useNavigation } from '@react-navigation/native';
import { READING_METRICS } from '@vakta/core';
import { Icon, Inline, Stack, Text } from '../../components';
import { useSystemStatus } from '../../hooks';
import { HealthTile } from './HealthTile';
import { getPanelReading } from './metrics';
import { useReadingAge } from './useReadingAge';

export function HealthTiles() {
  const navigation = useNavigation();
  const { system } = useSystemStatus();
  const { isLastKnown, ageLabel } = useReadingAge();
  return (
    <Stack gap={8}>
      <Inline gap={8} align="stretch" isWrapping>
        {READING_METRICS.map((metric) => (
          <HealthTile
            key={metric}
            reading={getPanelReading(system, metric)}
            isLastKnown={isLastKnown}
            onPress={() => navigation.navigate('HealthDetail', { systemId: system.id, metric })}
          />
        ))}
      </Inline>
      {/* The header gives the age of the status, which an offline panel's readings exceed. */}
      {!system.online && !!ageLabel && (
        <Inline gap={4} justify="center">
          <Icon name="clock" size={12} color="textSecondary" />
          <Text variant="caption">{ageLabel}</Text>
        </Inline>
      )}
    </Stack>
  );
}
