import type { LinkingOptions } from '@react-navigation/native';
import type { RootStackParamList } from './routes';

/** Deep links, such as `mynah://lessons/a-slow-morning`. */
export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ['mynah://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Onboarding: 'welcome',
      Tabs: {
        screens: {
          Home: '',
          Library: 'library',
          Listen: 'listen',
          Practice: 'practice',
          Dictionary: 'dictionary',
        },
      },
      LessonReader: 'lessons/:lessonId',
      Shadowing: 'lessons/:lessonId/shadow',
      Speaking: 'lessons/:lessonId/speak',
      Writing: 'lessons/:lessonId/write',
      LessonSummary: 'lessons/:lessonId/summary',
      Player: 'player',
      Playlist: 'playlists/:playlistId',
      PlaylistPicker: 'playlists/:playlistId/add',
      Downloads: 'downloads',
      DailyRead: 'daily-read',
      PastWeeks: 'daily-read/weeks',
      WeekRecap: 'daily-read/weeks/:weekStart/recap',
      WordDetail: 'words/:headword',
      Saved: 'saved',
      Review: 'review',
      MatchGame: 'games/match',
      SpellGame: 'games/spell',
      QuizGame: 'games/quiz',
      CollocationGame: 'games/collocation',
      StoryGame: 'games/story',
      Settings: 'settings',
      SignIn: 'sign-in',
      About: 'about',
      Legal: 'about/:page',
      Paywall: 'full-access',
    },
  },
};
