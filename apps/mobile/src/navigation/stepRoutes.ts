import type { LessonStep } from '@/domain/lessonSteps';
import type { RootStackParamList } from './routes';

export const STEP_ROUTES = {
  read: 'LessonReader',
  shadow: 'Shadowing',
  speak: 'Speaking',
  write: 'Writing',
} as const satisfies Record<LessonStep, keyof RootStackParamList>;
