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
  useIsLargeText,
} from '../../components';
import { useFormatters } from '../../hooks';
import { TONES } from '../../theme';

function getAppearance({ armState, entryDeadline }: SystemSummary) {
  const labelKey = `dashboard.states.${armState}` as const;
  if (armState === 'alarm') return { labelKey, icon: 'bell', tone: 'error' } as const;
  if (entryDeadline) {
    return { labelKey: 'systems.list.entryDelay', icon: 'clock', tone: 'warning' } as const;
  }
  if (armState === 'arming') return { labelKey, icon: 'clock', tone: 'primary' } as const;
  return { labelKey, ...ARM_MODE_APPEARANCE[armState] };
}

interface SystemCardProps {
  system: SystemSummary;
  isLastKnown: boolean;
  onPress: () => void;
}

export function SystemCard({ system, isLastKnown, onPress }: SystemCardProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isLargeText = useIsLargeText();
  const appearance = getAppearance(system);
  const { online, openAlarmCount, accessExpiresAt, timeZone } = system;
  const tone =
    isLastKnown || (!online && system.armState !== 'alarm') ? 'neutral' : appearance.tone;

  return (
    <Touchable onPress={onPress} testID="system-card">
      <Card gap={12}>
        <Inline>
          {!isLargeText && <IconBadge icon={appearance.icon} tone={tone} size={48} />}
          <Stack gap={0} isFlexible>
            <Text variant="button">{system.name}</Text>
            <Text variant="bodyStrong" color={TONES[tone].foreground}>
              {t(appearance.labelKey)}
            </Text>
          </Stack>
          <Icon name="chevron-right" color="textSecondary" />
        </Inline>
        <Inline gap={8} isWrapping>
          {isLastKnown ? (
            <Pill label={t('common.lastKnownLabel')} icon="clock" />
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
