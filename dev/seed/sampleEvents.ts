import type {
  OrganizationEvent,
  RecurrenceFrequency,
  RsvpSettings,
  RsvpStatus,
} from '@clubroom/domain';
import type { SceneName } from '../media/samples/sampleFiles';
import { SAMPLE_GROUPS } from './sampleGroups';

export interface SampleEvent extends Pick<
  OrganizationEvent,
  'id' | 'title' | 'location' | 'description'
> {
  /** Relative to the current week. Monday is weekday 1. */
  schedule: { weekOffset: number; weekday: number; time: string; durationHours: number };
  rsvpOptions: {
    count: number;
    memberLogin?: RsvpStatus;
    settings?: Partial<RsvpSettings>;
    message?: string;
  };
  frequency?: RecurrenceFrequency;
  groupId?: string;
  timezone?: string;
  isAllDay?: boolean;
  onlineUrl?: string;
  coverScene?: SceneName;
  pdfTitle?: string;
  isCancelled?: boolean;
}

export const SAMPLE_EVENTS = {
  quizNight: {
    id: 'e1000000-0000-4000-8000-000000000001',
    title: 'Quiz night',
    location: 'Clubhouse bar',
    description: 'Teams of up to six. The winners choose next month’s picture round.',
    schedule: { weekOffset: -1, weekday: 6, time: '19:30', durationHours: 3 },
    rsvpOptions: { count: 38, memberLogin: 'going' },
  },
  trailRun: {
    id: 'e1000000-0000-4000-8000-000000000002',
    title: 'Saturday trail run',
    groupId: SAMPLE_GROUPS.trailRunners.id,
    coverScene: 'trail',
    location: 'North gate',
    description:
      'Two loops through the woods, 6 km and 12 km. Nobody is left behind, and there is coffee at the finish.',
    schedule: { weekOffset: 1, weekday: 6, time: '09:00', durationHours: 2 },
    rsvpOptions: { count: 19, memberLogin: 'going' },
  },
  welcomeEvening: {
    id: 'e1000000-0000-4000-8000-000000000003',
    title: 'New members’ evening',
    coverScene: 'clubhouse',
    location: 'Main hall',
    description:
      'Meet the committee and the people who run our groups. There is a short tour at 19:30, then drinks and something to eat.\n\nThe hall has step-free access. Directions: https://example.org/visit',
    schedule: { weekOffset: 1, weekday: 4, time: '19:00', durationHours: 2.5 },
    rsvpOptions: { count: 42, memberLogin: 'maybe' },
  },
  annualMeeting: {
    id: 'e1000000-0000-4000-8000-000000000004',
    title: 'Annual meeting',
    onlineUrl: 'https://meet.example.org/annual-meeting',
    pdfTitle: 'Agenda',
    location: 'Main hall',
    description:
      'The year’s report, the budget and the committee elections. Every member has a vote.',
    schedule: { weekOffset: 2, weekday: 4, time: '18:30', durationHours: 2 },
    rsvpOptions: { count: 87 },
  },
  gardenDay: {
    id: 'e1000000-0000-4000-8000-000000000005',
    title: 'Garden work day',
    location: 'Community garden',
    description: 'The timber for the new beds is late. We will announce another date.',
    schedule: { weekOffset: 2, weekday: 7, time: '10:00', durationHours: 4 },
    rsvpOptions: { count: 11 },
    isCancelled: true,
  },
  lakesWeekend: {
    id: 'e1000000-0000-4000-8000-000000000006',
    title: 'Weekend in the Lakes',
    coverScene: 'lake',
    location: 'Fellside bunkhouse',
    description: 'Two nights, with walks for every pace. Bring a sleeping bag and a head torch.',
    schedule: { weekOffset: 3, weekday: 5, time: '17:00', durationHours: 46 },
    rsvpOptions: {
      count: 24,
      memberLogin: 'going',
      settings: { capacity: 16, maxGuestCount: 2, deadlineHours: 168 },
      message: 'The minibus leaves the clubhouse at 17:00 sharp.',
    },
  },
  partnerTalk: {
    id: 'e1000000-0000-4000-8000-000000000007',
    title: 'Online talk with our Berlin partners',
    location: '',
    onlineUrl: 'https://example.org/talk',
    description: 'How our partner society restored its boathouse, with time for questions.',
    timezone: 'Europe/Berlin',
    schedule: { weekOffset: 5, weekday: 2, time: '19:00', durationHours: 1.5 },
    rsvpOptions: { count: 16 },
  },
  moonRun: {
    id: 'e1000000-0000-4000-8000-000000000021',
    title: 'Full-moon run and campfire',
    groupId: SAMPLE_GROUPS.trailRunners.id,
    frequency: 'monthlyByWeekday',
    coverScene: 'campfire',
    pdfTitle: 'Route',
    location: 'North gate',
    description:
      'Eight easy kilometres, then soup by the fire. Bring a head torch. Guests are welcome.',
    schedule: { weekOffset: 2, weekday: 5, time: '18:30', durationHours: 3.5 },
    rsvpOptions: { count: 33, settings: { capacity: 30, maxGuestCount: 2, deadlineHours: 24 } },
  },
  bookSwap: {
    id: 'e1000000-0000-4000-8000-000000000022',
    title: 'Book swap',
    groupId: SAMPLE_GROUPS.bookCircle.id,
    coverScene: 'books',
    isAllDay: true,
    location: 'Reading room',
    description: 'Drop in at any time. Bring a book and take one home.',
    schedule: { weekOffset: 2, weekday: 6, time: '00:00', durationHours: 24 },
    rsvpOptions: { count: 9 },
  },
} satisfies Record<string, SampleEvent>;
