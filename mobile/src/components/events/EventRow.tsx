import { formatEventNames, getEventTitle, type Language, type SystemEvent } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { Row } from '../content/Row';
import { getEventAppearance } from './appearance';

interface EventRowProps {
  event: SystemEvent;
  /** `event.createdAt`, formatted. */
  time: string;
  /** Replaces the names of the actor and the device or member. */
  subtitle?: string;
  onPress?: () => void;
}

export function EventRow({ event, time, subtitle, onPress }: EventRowProps) {
  const language = useTranslation().i18n.language as Language;
  return (
    <Row
      {...getEventAppearance(event)}
      title={getEventTitle(event, language)}
      subtitle={subtitle ?? formatEventNames(event, language)}
      value={time}
      onPress={onPress}
      testID="event-row"
    />
  );
}
