import type { LessonStep } from '@/domain/lessonSteps';
import type { IconName } from '../common';

export const STEP_ICONS: Record<LessonStep, IconName> = {
  read: 'auto-stories',
  shadow: 'graphic-eq',
  speak: 'mic',
  write: 'edit',
};
