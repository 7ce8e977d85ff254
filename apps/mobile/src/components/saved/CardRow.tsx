import { type Card, type MistakeCard, normalizeHeadword, type WordCard } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common';
import { ActionRow } from '@/components/word/ActionRow';
import { SpanText } from '@/components/word/SpanText';
import { WordSummary } from '@/components/word/WordSummary';
import { selectSense } from '@/domain/dictionary/selectSense';
import { findMistakeSpans } from '@/domain/review/findMistakeSpans';
import { isCardDue } from '@/domain/review/isCardDue';
import { useEntries } from '@/hooks/queries/useEntries';
import { useCardActions } from '@/hooks/useCardActions';
import { useNow } from '@/hooks/useDevice';
import { useOpenWord } from '@/hooks/useOpenWord';
import { useSheet } from '@/hooks/useSheet';
import { DueLabel } from './DueLabel';
import { SavedMistakeSheet } from './SavedMistakeSheet';

function WordCardSummary({ card }: { card: WordCard }): ReactNode {
  const entry = useEntries([card.headword]).entries.get(normalizeHeadword(card.headword));
  return <WordSummary headword={card.headword} sense={entry && selectSense(entry, card)} />;
}

/** A fixed mistake shows its corrected sentence, so that the learner no longer reads the wrong one. */
function MistakeCardSummary({ card }: { card: MistakeCard }): ReactNode {
  const { wrongSpan, correctSpan } = findMistakeSpans(card);
  return card.state === 'fixed' ? (
    <SpanText text={card.correct} spans={[correctSpan]} emphasis="correction" variant="study" />
  ) : (
    <SpanText text={card.wrong} spans={[wrongSpan]} emphasis="mistake" variant="study" />
  );
}

export function CardRow({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const openWord = useOpenWord();
  const { deleteCard } = useCardActions();
  // The section heading already says that a card is due.
  const isDue = isCardDue(card, useNow());
  const openCard = (): void =>
    card.type === 'word' ? openWord(card.headword) : openSheet(<SavedMistakeSheet card={card} />);
  return (
    <ActionRow
      onPress={openCard}
      action={
        <IconButton
          icon="delete-outline"
          label={t('saved.deleteCard', { text: card.headword ?? card.wrong })}
          color="textSecondary"
          onPress={() => deleteCard(card)}
        />
      }
    >
      {card.type === 'word' ? <WordCardSummary card={card} /> : <MistakeCardSummary card={card} />}
      {!isDue && <DueLabel card={card} />}
    </ActionRow>
  );
}
