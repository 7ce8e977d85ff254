import type { MistakeCard } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { curlQuotes } from '@/domain/reading/curlQuotes';
import { findMistakeSpans } from '@/domain/review/findMistakeSpans';
import { AppText, Notice, Panel } from '../common';
import { LabelledBlock } from './LabelledBlock';
import { SpanText } from './SpanText';

/** A saved mistake's two sentences, explanation, tip and example. Its parent spaces the parts. */
export function MistakeNotes({ card }: { card: MistakeCard }): ReactNode {
  const { t } = useTranslation();
  const { wrongSpan, correctSpan } = findMistakeSpans(card);
  return (
    <>
      <Panel style={{ gap: 16 }}>
        <LabelledBlock label={t('saved.mistake.wrong')}>
          <SpanText text={card.wrong} spans={[wrongSpan]} emphasis="mistake" variant="reading" />
        </LabelledBlock>
        <LabelledBlock label={t('saved.mistake.correct')}>
          <SpanText text={card.correct} spans={[correctSpan]} emphasis="correction" variant="reading" />
        </LabelledBlock>
      </Panel>
      <AppText>{card.explanation}</AppText>
      {card.tip !== '' && <Notice icon="lightbulb" message={card.tip} />}
      {card.example !== null && (
        <LabelledBlock label={t('saved.mistake.example')}>
          <AppText variant="study">{curlQuotes(card.example)}</AppText>
        </LabelledBlock>
      )}
    </>
  );
}
