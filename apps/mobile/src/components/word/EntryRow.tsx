import type { DictEntry } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { WordDraft } from '@/domain/review/createCard';
import { useCardActions } from '@/hooks/useCardActions';
import { useWordCard } from '@/hooks/useCards';
import { useOpenWord } from '@/hooks/useOpenWord';
import { useTheme } from '@/theme';
import { AppText, IconButton } from '../common';
import { ActionRow } from './ActionRow';
import { WordSummary } from './WordSummary';

interface EntryRowProps extends Pick<WordDraft, 'headword' | 'source'> {
  entry?: DictEntry;
  note?: string;
}

/** A word with its short meaning and a one-tap save. */
export function EntryRow({ headword, source, entry, note }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openWord = useOpenWord();
  const card = useWordCard(headword);
  const { saveWord, deleteCard } = useCardActions();
  return (
    <ActionRow
      onPress={() => openWord(headword)}
      action={
        <IconButton
          icon={card ? 'bookmark' : 'bookmark-border'}
          label={t(card ? 'dictionary.save.unsaveHeadword' : 'dictionary.save.saveHeadword', { headword })}
          color={card ? 'accent' : 'textSecondary'}
          style={card && { backgroundColor: colors.accentContainer }}
          onPress={() => (card ? deleteCard(card) : saveWord({ headword, source }))}
        />
      }
    >
      <WordSummary headword={headword} sense={entry?.senses[0]} />
      {note !== undefined && (
        <AppText variant="caption" color="accent">
          {note}
        </AppText>
      )}
    </ActionRow>
  );
}
