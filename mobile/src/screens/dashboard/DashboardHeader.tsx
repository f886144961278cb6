import { useTranslation } from 'react-i18next';
import { FontScaleLimit, Icon, Inline, Pill, Text, Touchable } from '../../components';
import { useConnection, useDataAgeLabel, useSystemStatus } from '../../hooks';
import { LAYOUT } from '../../theme';

export function DashboardHeader({ onSwitchSystem }: { onSwitchSystem: () => void }) {
  const { t } = useTranslation();
  const { system } = useSystemStatus();
  const { isLastKnown } = useConnection();
  const ageLabel = useDataAgeLabel(system.id);
  return (
    <FontScaleLimit maxScale={1.3}>
      <Inline gap={8}>
        <Touchable
          aria-label={t('dashboard.switchSystem', { name: system.name })}
          onPress={onSwitchSystem}
          style={{ flex: 1, minHeight: LAYOUT.minTargetSize }}
        >
          <Inline gap={4}>
            <Text variant="title" role="heading" numberOfLines={1}>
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
    </FontScaleLimit>
  );
}
