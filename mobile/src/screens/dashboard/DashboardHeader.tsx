import { useTranslation } from 'react-i18next';
import { Icon, Inline, Pill, Text, Touchable, useIsLargeText } from '../../components';
import { useConnection, useDataAgeLabel, useSystemStatus } from '../../hooks';
import { LAYOUT } from '../../theme';

export function DashboardHeader({ onSwitchSystem }: { onSwitchSystem: () => void }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { system } = useSystemStatus();
  const { isLastKnown } = useConnection();
  const ageLabel = useDataAgeLabel(system.id);
  return (
    <Inline gap={8} isWrapping={isLargeText}>
      <Touchable
        aria-label={t('dashboard.switchSystem', { name: system.name })}
        onPress={onSwitchSystem}
        style={[{ minHeight: LAYOUT.minTargetSize }, isLargeText ? { width: '100%' } : { flex: 1 }]}
      >
        <Inline gap={4}>
          <Text variant="title" role="heading" numberOfLines={isLargeText ? 1 : 2}>
            {system.name}
          </Text>
          <Icon name="chevron-down" color="textSecondary" />
        </Inline>
        <Text variant="secondary">{ageLabel}</Text>
      </Touchable>
      {!isLastKnown && (
        <Pill
          hasDot
          tone={system.online ? 'success' : 'warning'}
          label={t(system.online ? 'common.online' : 'common.offline')}
        />
      )}
    </Inline>
  );
}
