export type GroupDeparture = 'leave' | 'stepDown';
