import { randomUUID } from 'node:crypto';
import { FakeCalendar } from '../../dev/services/FakeCalendar';

export const createTestCalendar = () => new FakeCalendar({}, randomUUID);
