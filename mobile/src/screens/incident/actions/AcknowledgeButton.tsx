import type { IncidentSummary } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useAcknowledgeIncidentMutation } from '../../../api/incidentsApi';
import { Button, type ButtonProps } from '../../../components';
import { useConnection, useToast } from '../../../hooks';

const IS_RESPONDING_BY_ANSWER = { acknowledge: undefined, onMyWay: true, cannotCome: false };

interface AcknowledgeButtonProps extends Pick<ButtonProps, 'variant'> {
  summary: IncidentSummary;
  answer?: keyof typeof IS_RESPONDING_BY_ANSWER;
}

export function AcknowledgeButton({
  summary: { id, systemId },
  answer = 'acknowledge',
  variant = 'outline',
}: AcknowledgeButtonProps) {
  const { t } = useTranslation();
  const { isOffline } = useConnection();
  const { showError } = useToast();
  const [acknowledgeIncident, { isLoading }] = useAcknowledgeIncidentMutation();
  const isResponding = IS_RESPONDING_BY_ANSWER[answer];
  return (
    <Button
      label={t(`incident.actions.${answer}`)}
      variant={variant}
      isPending={isLoading}
      isDisabled={isOffline}
      onPress={() =>
        acknowledgeIncident({ systemId, incidentId: id, isResponding }).unwrap().catch(showError)
      }
    />
  );
}
