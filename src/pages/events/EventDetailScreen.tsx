import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EventDetail } from './EventDetail';

export type EventDetailParams = { eventId: string };

export function EventDetailScreen({ route }: StaticScreenProps<EventDetailParams>): ReactElement {
  const { eventId } = route.params;
  return <EventDetail key={eventId} eventId={eventId} />;
}
