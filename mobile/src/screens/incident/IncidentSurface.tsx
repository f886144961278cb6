import type { IncidentSummary } from '@vakta/core';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import {
  Icon,
  IconBadge,
  INCIDENT_ICONS,
  Inline,
  Stack,
  Text,
  Touchable,
  useAnnouncement,
  useIsLargeText,
} from '../../components';
import { useAppSelector } from '../../hooks';
import { selectUser } from '../../store/slices/sessionSlice';
import { describeIncidentSource } from './incidentText';

const Surface = styled.View<{ $isActive: boolean; $isCompact: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: ${({ $isCompact }) => ($isCompact ? '10px 12px' : '16px')};
  border-radius: ${({ theme, $isCompact }) => theme.radii[$isCompact ? 'tile' : 'card']}px;
  border: 1px solid ${({ theme, $isActive }) => theme.colors[$isActive ? 'alarm' : 'border']};
  background-color: ${({ theme, $isActive }) => theme.colors[$isActive ? 'alarm' : 'surface']};
`;

interface IncidentSurfaceProps {
  summary: IncidentSummary;
  /** Follows the name of the sensor or sender. */
  detail: string;
  isCompact?: boolean;
  onPress?: () => void;
}

/** An incident's icon, kind and source: red while it is active, plain once it has ended. */
export function IncidentSurface({
  summary,
  detail,
  isCompact = false,
  onPress,
}: IncidentSurfaceProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const userId = useAppSelector(selectUser)?.id;
  const isActive = !summary.resolvedAt;
  const color = isActive ? 'onAlarm' : undefined;
  const headingVariant = onPress ? 'heading' : 'title';
  const title = t(`names.incidentKinds.${summary.kind}`);
  const source = describeIncidentSource(summary, t, userId);
  useAnnouncement(clsx(isActive && [`${title}.`, source]));

  const surface = (
    <Surface $isActive={isActive} $isCompact={isCompact}>
      {!isLargeText && (
        <IconBadge
          icon={INCIDENT_ICONS[summary.kind]}
          tone={isActive ? 'onAlarm' : 'error'}
          size={isCompact ? 38 : 52}
        />
      )}
      <Stack gap={0} isFlexible>
        <Text
          variant={isCompact ? 'button' : headingVariant}
          color={color}
          role={onPress ? undefined : 'heading'}
        >
          {title}
        </Text>
        <Inline gap={0} isWrapping style={{ columnGap: 8 }}>
          <Text
            variant="secondaryStrong"
            color={color}
            numberOfLines={onPress && (isCompact ? 1 : 2)}
          >
            {source}
          </Text>
          <Text variant="secondary" color={color}>
            {detail}
          </Text>
        </Inline>
      </Stack>
      {onPress && <Icon name="chevron-right" color={color} />}
    </Surface>
  );
  if (!onPress) return surface;
  return (
    <Touchable
      testID={isActive ? 'incident-banner' : 'ended-incident'}
      aria-label={clsx(`${title}.`, `${source}.`, detail)}
      onPress={onPress}
    >
      {surface}
    </Touchable>
  );
}
