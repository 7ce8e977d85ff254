import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabParamList = {
  Home: undefined;
  Library: undefined;
  Listen: undefined;
  Practice: undefined;
  Dictionary: undefined;
};

type LessonParams = { lessonId: string };

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  LessonReader: LessonParams;
  Shadowing: LessonParams;
  Speaking: LessonParams;
  Writing: LessonParams;
  LessonSummary: LessonParams;

  Player: undefined;
  Playlist: { playlistId: string };
  PlaylistPicker: { playlistId: string };
  Downloads: undefined;

  /** `date` is the article's calendar date; today by default. */
  DailyRead: { date?: string } | undefined;
  PastWeeks: undefined;
  WeekRecap: { weekStart: string };

  WordDetail: { headword: string };
  Saved: undefined;
  Review: undefined;
  MatchGame: undefined;
  SpellGame: undefined;
  QuizGame: undefined;
  CollocationGame: undefined;
  StoryGame: undefined;

  Settings: undefined;
  SignIn: undefined;
  About: undefined;
  Legal: { page: 'privacy' | 'terms' };
  /** `lessonId` is the lesson to open once it is unlocked. */
  Paywall: Partial<LessonParams> | undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
