import { useTranslation } from 'react-i18next';
import { Button, Icon, Inline, Stack, Text, type IconName } from '../../components';
import { useAppSelector, useServices } from '../../hooks';
import { MAX_REGION_COUNT, type ReminderBlocker } from '../../store/reminderSelectors';
import { findNextPrompt } from './usePermissionPrompts';

const BLOCKER_ICONS: Record<ReminderBlocker, IconName> = {
  homeLocation: 'home',
  locationServices: 'navigation',
  alwaysPermission: 'map-pin',
  preciseLocation: 'crosshair',
  notifications: 'bell-off',
  regionLimit: 'layers',
  registration: 'alert-circle',
};

interface BlockerListProps {
  blockers: ReminderBlocker[];
  onAllow: () => void;
}

/** Names everything that keeps reminders off, and offers the prompts or the phone's settings. */
export function BlockerList({ blockers, onAllow }: BlockerListProps) {
  const { t } = useTranslation();
  const { location } = useServices();
  const access = useAppSelector((state) => state.reminders.access);
  const canPrompt = !!access && findNextPrompt(access) !== null;
  // The phone's settings list a permission only after the app has asked for it.
  const isBeforeFirstPrompt = access?.permission === 'undetermined' && access.areServicesEnabled;
  const needsSettings =
    !isBeforeFirstPrompt &&
    blockers.some((blocker) => blocker !== 'homeLocation' && blocker !== 'regionLimit');
  return (
    <Stack>
      {blockers.map((blocker) => (
        <Inline key={blocker} align="flex-start">
          <Icon name={BLOCKER_ICONS[blocker]} size={18} color="textSecondary" />
          <Text variant="secondary" color="text">
            {t(`reminders.blockers.${blocker}`, { max: MAX_REGION_COUNT })}
          </Text>
        </Inline>
      ))}
      {canPrompt && (
        <Button label={t('reminders.status.allow')} variant="tinted" onPress={onAllow} />
      )}
      {needsSettings && (
        <Button
          label={t('common.openSettings')}
          variant="outline"
          onPress={location.openSettings}
        />
      )}
    </Stack>
  );
}
