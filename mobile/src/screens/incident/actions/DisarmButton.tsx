import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useCommand, useConnection } from '../../../hooks';

/** Has its own command state, so that it never waits for another pending command. */
export function DisarmButton() {
  const { t } = useTranslation();
  const { sendCommand, isPending } = useCommand();
  const { canSendCommands } = useConnection();
  return (
    <Button
      label={t('incident.actions.disarm')}
      icon="unlock"
      isPending={isPending}
      isDisabled={!canSendCommands}
      onPress={() => sendCommand({ action: 'disarm', payload: {} })}
    />
  );
}
