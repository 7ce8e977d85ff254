import type { PartOfSpeech, WordSource } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { expandSourceSpan } from '@/domain/dictionary/expandSourceSpan';
import { useEntry } from '@/hooks/queries/useEntry';
import { useWordCard } from '@/hooks/useCards';
import { ErrorState, StateView } from '../common';
import { SheetContent } from '../overlay/SheetContent';
import { EntryContent } from './EntryContent';
import { EntrySkeleton } from './EntrySkeleton';
import { Headword } from './Headword';
import { SaveBar } from './SaveBar';
import { usePausePlayback, useRecordLookup } from './wordDetailEffects';

interface WordDetailProps {
  headword: string;
  /** The tapped word's part of speech and sentence. They default to those of the saved card. */
  pos?: PartOfSpeech | null;
  source?: WordSource | null;
}

/** A dictionary entry that scrolls above a pinned Save button. It fills a sheet or a screen. */
export function WordDetail(props: WordDetailProps): ReactNode {
  const { t } = useTranslation();
  const { data: entry, error, refetch } = useEntry(props.headword);
  const headword = entry?.headword ?? props.headword;
  const card = useWordCard(headword);
  const pos = props.pos ?? card?.pos ?? null;
  const source = props.source ?? card?.source ?? null;
  usePausePlayback();
  useRecordLookup(entry?.headword);

  if (entry) {
    const entrySource = source && expandSourceSpan(source, entry);
    return (
      <SheetContent footer={<SaveBar draft={{ headword, pos, source: entrySource }} />}>
        <EntryContent entry={entry} pos={pos} source={entrySource} />
      </SheetContent>
    );
  }

  // A word from a text can be saved without its entry, which is downloaded later.
  const hasSaveBar = card !== undefined || (source !== null && entry !== null);
  return (
    <SheetContent footer={hasSaveBar && <SaveBar draft={{ headword, pos, source }} />}>
      <Headword text={headword} />
      {error && (
        <ErrorState
          error={error}
          onRetry={refetch}
          offlineMessage={t('dictionary.entry.needsConnection', { headword })}
          isInline
        />
      )}
      {!error && entry === null && (
        <StateView
          illustration="notFound"
          title={t('dictionary.entry.notFoundTitle')}
          message={t('dictionary.entry.notFoundMessage', { headword })}
          isInline
        />
      )}
      {!error && entry === undefined && <EntrySkeleton />}
    </SheetContent>
  );
}
