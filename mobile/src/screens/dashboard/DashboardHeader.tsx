import { useTranslation } from 'react-i18next';
import {
  FontScaleLimit,
  Icon,
  Inline,
  Pill,
  Text,
  Touchable,
  useIsLargeText,
} from '../../components';
import { useConnection, useDataAgeLabel, useSystemStatus } from '../../hooks';
import { LAYOUT } from '../../theme';

export function DashboardHeader({ onSwitchSystem }: { onSwitchSystem: () => void }) {
  const { t } = useTranslation();
  const { system } = useSystemStatus();
  const { isLastKnown } = useConnection();
  const ageLabel = useDataAgeLabel(system.id);
  const isLargeText = useIsLargeText();
  const ageText = <Text variant="secondary">{ageLabel}</Text>;
  const statusPill = !isLastKnown && (
    <Pill
      hasDot
      tone={system.online ? 'success' : 'warning'}
      label={t(system.online ? 'common.online' : 'common.offline')}
    />
  );
  return (
    <FontScaleLimit maxScale={1.3}>
      <Inline gap={0} justify="space-between" isWrapping={isLargeText} style={{ columnGap: 8 }}>
        <Touchable
          aria-label={t('dashboard.switchSystem', { name: system.name })}
          onPress={onSwitchSystem}
          style={[
            { minHeight: LAYOUT.minTargetSize, justifyContent: 'center' },
            isLargeText ? { width: '100%', marginTop: -12 } : { flex: 1 },
          ]}
        >
          <Inline gap={4}>
            <Text variant="title" role="heading" numberOfLines={1}>
              {system.name}
            </Text>
            <Icon name="chevron-down" color="textSecondary" />
          </Inline>
          {!isLargeText && ageText}
        </Touchable>
        {isLargeText && ageText}
        {statusPill}
      </Inline>
    </FontScaleLimit>
  );
}
