import type { Incident } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { joinDetails, Row, RowGroup } from '../../../components';
import { useFormatters, useServerNow, useToast } from '../../../hooks';

interface SenderPositionProps {
  position: NonNullable<Incident['position']>;
  isSender: boolean;
}

export function SenderPosition({
  position: { lat, lng, accuracyM, recordedAt },
  isSender,
}: SenderPositionProps) {
  const { t } = useTranslation();
  const { formatAge, formatNumber } = useFormatters();
  const { showToast } = useToast();
  const nowMs = useServerNow();
  const coordinates = [lat.toFixed(5), lng.toFixed(5)];
  const query = coordinates.join(',');
  const mapUrl =
    Platform.OS === 'ios' ? `maps://?ll=${query}&q=${query}` : `geo:${query}?q=${query}`;
  return (
    <RowGroup>
      <Row
        icon="map-pin"
        title={t(isSender ? 'incident.position.shared' : 'incident.position.open')}
        subtitle={joinDetails(
          coordinates.join(', '),
          accuracyM !== null && `±${formatNumber(accuracyM)}\u00a0m`,
          formatAge(recordedAt, nowMs),
        )}
        onPress={() =>
          Linking.openURL(mapUrl).catch(() => showToast(t('incident.position.noMapsApp'), 'error'))
        }
      />
    </RowGroup>
  );
}
