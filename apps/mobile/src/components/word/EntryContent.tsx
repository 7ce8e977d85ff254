import type { DictEntry, PartOfSpeech, WordSource } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupOtherSenses } from '@/domain/dictionary/groupOtherSenses';
import { selectSense } from '@/domain/dictionary/selectSense';
import { AppText } from '../common';
import { CollocationChips } from './CollocationChips';
import { EntryHeading } from './EntryHeading';
import { LabelledBlock } from './LabelledBlock';
import { SenseBody } from './SenseBody';
import { SenseGroupView } from './SenseGroupView';
import { SpanText } from './SpanText';

interface EntryContentProps {
  entry: DictEntry;
  /** Selects the sense that comes first. */
  pos: PartOfSpeech | null;
  source: WordSource | null;
}

export function EntryContent({ entry, pos, source }: EntryContentProps): ReactNode {
  const { t } = useTranslation();
  const mainSense = selectSense(entry, pos);
  const otherGroups = groupOtherSenses(entry, mainSense);
  return (
    <>
      <View style={styles.mainSense}>
        <EntryHeading entry={entry} sense={mainSense} />
        <SenseBody sense={mainSense} isMain />
      </View>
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
        <AppText role="heading" variant="section" style={styles.moreMeanings}>
          {t('dictionary.entry.moreMeanings')}
        </AppText>
      )}
      {otherGroups.map((group) => (
        <SenseGroupView key={group.pos} entry={entry} group={group} mainIpa={mainSense.ipa} />
      ))}
      <AppText variant="caption" color="textSecondary" style={styles.credit}>
        {t(`dictionary.entry.credits.${entry.source}`)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  mainSense: { gap: 10 },
  moreMeanings: { marginTop: 8 },
  credit: { marginTop: 'auto' },
});
