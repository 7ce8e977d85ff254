import type { Request } from 'express';
import type { Content } from '../../src/admin/content/loadContent';
import type { LessonDraft } from '../../src/admin/content/types';
import type { Print } from '../../src/admin/print';
import type { ApiDependencies } from '../../src/dependencies';
import type { DevSettingsStore } from '../devSettings';
import type { FakeMailer } from '../fakes/fakeMailer';

export interface FakeApiDependencies extends Pick<ApiDependencies, 'config' | 'logger' | 'clock' | 'speech'> {
  /** The fixtures. */
  content: Content;
  settingsStore: DevSettingsStore;
  fakeMailer: FakeMailer;
  print: Print;
}

/** Throws `not_found` for an unknown lesson and `access_required` for a locked one. */
export type GetAccessibleLesson = (request: Request, lessonId: string) => Promise<LessonDraft>;
