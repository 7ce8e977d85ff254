import type { DictEntry, Sense, WordSource } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { groupOtherSenses } from '@/domain/dictionary/groupOtherSenses';
import { selectSense } from '@/domain/dictionary/selectSense';
import { useWordCard } from '@/hooks/useCards';
import { AppText } from '../common';
import { CollocationChips } from './CollocationChips';
import { LabelledBlock } from './LabelledBlock';
import { SaveSenseButton } from './SaveSenseButton';
import { SenseGroupView } from './SenseGroupView';
import { SpanText } from './SpanText';

interface EntrySectionsProps {
  entry: DictEntry;
  mainSense: Sense;
  source: WordSource | null;
  onSaveSense(sense: Sense): void;
}

/** What follows the first sense: its collocations, the source sentence, the other senses and the credit. */
export function EntrySections({ entry, mainSense, source, onSaveSense }: EntrySectionsProps): ReactNode {
  const { t } = useTranslation();
  const otherGroups = groupOtherSenses(entry, mainSense);
  const card = useWordCard(entry.headword);
  const savedSense = card && selectSense(entry, card);
  return (
    <>
      {savedSense && savedSense !== mainSense && <SaveSenseButton onPress={() => onSaveSense(mainSense)} />}
      {mainSense.collocations.length > 0 && (
        <LabelledBlock label={t('dictionary.entry.collocations')}>
          <CollocationChips entry={entry} collocations={mainSense.collocations} />
        </LabelledBlock>
      )}
      {source && (
        <LabelledBlock label={t('dictionary.entry.source', { title: source.title })}>
          <SpanText text={source.sentence} spans={[source]} emphasis="highlight" variant="study" />
        </LabelledBlock>
      )}
      {otherGroups.length > 0 && (
        <AppText role="heading" variant="section" style={{ marginTop: 8 }}>
          {t('dictionary.entry.moreMeanings')}
        </AppText>
      )}
      {otherGroups.map((group) => (
        <SenseGroupView
          key={group.pos}
          entry={entry}
          group={group}
          mainSense={mainSense}
          savedSense={savedSense}
          onSave={onSaveSense}
        />
      ))}
      <AppText variant="caption" color="textSecondary">
        {t(`dictionary.entry.credits.${entry.source}`)}
      </AppText>
    </>
  );
}
