import type { Lesson } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../common';
import { PhraseChips } from '../feedback/PhraseChips';

export function TargetPhrases({ lesson, isInert }: { lesson: Lesson; isInert?: boolean }): ReactNode {
  const { t } = useTranslation();
  if (lesson.targetPhrases.length === 0) return null;
  return (
    <Panel style={{ paddingTop: 14, paddingBottom: 10 }}>
      <PhraseChips
        label={t('feedback.tryPhrases')}
        lesson={lesson}
        phrases={lesson.targetPhrases}
        isInert={isInert}
      />
    </Panel>
  );
}
