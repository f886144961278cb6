import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Divider, Inline, Stack, Text } from '../../components';
import { useSystemStatus } from '../../hooks';
import type { Coordinates } from '../../platform/location/locationService';
import { LocationMap } from '../map/LocationMap';
import { useDistanceFormatter } from '../map/useDistanceFormatter';
import { CurrentLocationButton } from './CurrentLocationButton';
import { RadiusSlider } from './RadiusSlider';
import type { HomeDraft } from './useHomeDraft';

const ClippedCard = styled.View`
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radii.card}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;

export function HomeCard({ draft }: { draft: HomeDraft }) {
  const { t } = useTranslation();
  const formatDistance = useDistanceFormatter();
  const { timeZone } = useSystemStatus().system;
  const [viewKey, setViewKey] = useState(0);
  const { canEdit, center, radiusM, addChanges } = draft;
  const moveCenter = ({ lat, lng }: Coordinates) => addChanges({ homeLat: lat, homeLng: lng });

  return (
    <ClippedCard>
      <LocationMap
        viewKey={viewKey}
        center={center}
        radiusM={radiusM}
        timeZone={timeZone}
        onCenterChange={canEdit ? moveCenter : undefined}
      />
      <Divider />
      <Stack style={{ padding: 16 }}>
        <Inline justify="space-between">
          <Text variant="bodyStrong">{t('reminders.home.radius')}</Text>
          <Text variant="bodyStrong">{formatDistance(radiusM)}</Text>
        </Inline>
        {canEdit ? (
          <>
            <RadiusSlider
              radiusM={radiusM}
              onChange={(homeRadiusM) => addChanges({ homeRadiusM })}
            />
            {!center && <Text variant="secondary">{t('reminders.home.unsetHint')}</Text>}
            <CurrentLocationButton
              onLocate={(position) => {
                moveCenter(position);
                setViewKey((key) => key + 1);
              }}
            />
          </>
        ) : (
          <Text variant="secondary">{t('reminders.home.readOnlyHint')}</Text>
        )}
      </Stack>
    </ClippedCard>
  );
}
