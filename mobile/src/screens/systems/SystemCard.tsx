import type { SystemSummary } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import {
  ARM_MODE_APPEARANCE,
  Card,
  Icon,
  IconBadge,
  Inline,
  Pill,
  Stack,
  Text,
  Touchable,
  type IconName,
} from '../../components';
import { useFormatters } from '../../hooks';
import { TONES, type Tone } from '../../theme';

function useArmStateAppearance({ armState, entryDeadline }: SystemSummary): {
  label: string;
  icon: IconName;
  tone: Tone;
} {
  const { t } = useTranslation();
  if (armState === 'alarm') return { label: t('systems.list.alarm'), icon: 'bell', tone: 'error' };
  if (entryDeadline) return { label: t('systems.list.entryDelay'), icon: 'clock', tone: 'warning' };
  if (armState === 'arming') {
    return { label: t('systems.list.arming'), icon: 'clock', tone: 'primary' };
  }
  return { label: t(`names.armModes.${armState}`), ...ARM_MODE_APPEARANCE[armState] };
}

interface SystemCardProps {
  system: SystemSummary;
  isLastKnown: boolean;
  onPress: () => void;
}

export function SystemCard({ system, isLastKnown, onPress }: SystemCardProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const appearance = useArmStateAppearance(system);
  const { online, openAlarmCount, accessExpiresAt, timeZone } = system;
  const tone = isLastKnown ? 'neutral' : appearance.tone;

  return (
    <Touchable onPress={onPress} testID="system-card">
      <Card gap={12}>
        <Inline>
          <IconBadge icon={appearance.icon} tone={tone} size={56} />
          <Stack gap={0} isFlexible>
            <Text variant="heading">{system.name}</Text>
            <Text variant="bodyStrong" color={TONES[tone].foreground}>
              {appearance.label}
            </Text>
          </Stack>
          <Icon name="chevron-right" color="textSecondary" />
        </Inline>
        <Inline gap={8} isWrapping>
          {isLastKnown ? (
            <Pill label={t('systems.list.lastKnown')} icon="clock" />
          ) : (
            <Pill
              label={t(online ? 'common.online' : 'common.offline')}
              tone={online ? 'success' : 'warning'}
              hasDot
            />
          )}
          {openAlarmCount > 0 && (
            <Pill
              label={t('systems.list.openAlarms', { count: openAlarmCount })}
              tone="error"
              icon="alert-triangle"
            />
          )}
          <Pill label={t(`names.roles.${system.role}`)} icon="user" />
        </Inline>
        {accessExpiresAt && (
          <Text variant="secondary">
            {t('systems.list.accessUntil', { time: formatDateTime(accessExpiresAt, timeZone) })}
          </Text>
        )}
      </Card>
    </Touchable>
  );
}
