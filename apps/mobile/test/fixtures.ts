import type { Course } from '@mynah/shared';
import { buildEntry, buildLesson } from './builders';

export const MORNING_LESSON = buildLesson(
  'morning',
  ['I used to wake up tired.', 'Now I take my time.', 'It is a quiet habit.'],
  { title: 'A slow morning' },
);
export const MARKET_LESSON = buildLesson(
  'market',
  ['We went to the market.', 'She bought a ticket.', 'Shopping early is her habit.'],
  { title: 'The Sunday market', targetPhrases: ['went to'] },
);
export const PAID_LESSON = buildLesson('tram', ['The last tram left at ten.', 'I was in a hurry.'], {
  title: 'The last tram home',
  targetPhrases: ['in a hurry'],
  free: false,
});
export const LESSONS = [MORNING_LESSON, MARKET_LESSON, PAID_LESSON];

export const COURSES: Course[] = [
  {
    id: 'general-a2',
    track: 'general',
    level: 'A2',
    title: 'Everyday rhythms',
    description: 'Habits, plans and small changes',
    coverUrl: '/media/general-a2.webp',
    free: false,
    order: 2,
    lessons: LESSONS,
  },
];

export const ENTRIES = [
  buildEntry(
    'habit',
    {
      def: 'Something you do often.',
      example: 'Reading before bed is a good habit.',
      collocations: ['build a habit', 'break a habit', 'a daily habit'],
      translations: { vi: 'thói quen' },
    },
    ['habits'],
  ),
  buildEntry(
    'ticket',
    {
      def: 'A paper that shows you have paid.',
      example: 'Show your ticket to the driver.',
      collocations: ['book a ticket', 'a return ticket', 'a ticket office'],
      translations: { vi: 'vé' },
    },
    ['tickets'],
  ),
  buildEntry('quiet', {
    pos: 'adjective',
    def: 'With little noise.',
    example: 'The library is quiet today.',
    collocations: ['keep quiet', 'a quiet street', 'a quiet voice'],
    translations: { vi: 'yên tĩnh' },
  }),
  buildEntry('tired', {
    pos: 'adjective',
    def: 'Needing rest or sleep.',
    example: 'I was tired after the long walk.',
    collocations: ['feel tired', 'tired eyes', 'tired out'],
    translations: { vi: 'mệt' },
  }),
  buildEntry(
    'buy',
    {
      pos: 'verb',
      def: 'To get something by paying.',
      example: 'We bought some bread.',
      collocations: ['buy online', 'buy groceries', 'buy in bulk'],
      translations: { vi: 'mua' },
    },
    ['buys', 'bought', 'buying'],
  ),
  buildEntry('time', { def: 'Minutes, hours and days.', translations: { vi: 'thời gian' } }),
  buildEntry('take my time', { pos: 'phrase', def: 'To not hurry.', translations: { vi: 'thong thả' } }),
];
