import { getEventSource, getEventTitle, type Language, type SystemEvent } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { Row } from '../content/Row';
import { getEventAppearance } from './appearance';

interface EventRowProps {
  event: SystemEvent;
  /** `event.createdAt`, formatted. */
  time: string;
  /** Replaces the name of the actor or device. */
  subtitle?: string;
  onPress?: () => void;
}

export function EventRow({ event, time, subtitle, onPress }: EventRowProps) {
  const language = useTranslation().i18n.language as Language;
  return (
    <Row
      {...getEventAppearance(event)}
      title={getEventTitle(event, language)}
      subtitle={subtitle ?? getEventSource(event, language)}
      value={time}
      onPress={onPress}
      testID="event-row"
    />
  );
}
