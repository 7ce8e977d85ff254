import type { DictEntry, Sense } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '@/hooks/useRuntime';
import { FONTS } from '@/theme';
import { ClipButton } from '../audio/ClipButton';
import { AppText } from '../common';
import { Headword } from './Headword';

interface EntryHeadingProps {
  entry: DictEntry;
  sense: Sense;
  audioVariant: 'tonal' | 'card';
}

/** The headword and its audio, with the pronunciation and part of speech of `sense`. */
export function EntryHeading({ entry, sense, audioVariant }: EntryHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { dictionaryStore } = useRuntime();
  const posName = t(`common.partsOfSpeech.${sense.pos}`);
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <Headword text={entry.headword} />
        <AppText variant="phonetic" color="textSecondary">
          {sense.ipa === '' ? posName : `/${sense.ipa}/ · ${posName}`}
        </AppText>
        {sense.ipa !== entry.ipa && (
          <AppText variant="caption" color="accent" style={styles.phoneticNote}>
            {t('dictionary.entry.otherPronunciation', {
              ipa: entry.ipa,
              pos: t(`common.partsOfSpeech.${entry.pos}`),
            })}
          </AppText>
        )}
      </View>
      <ClipButton
        clip={{ url: dictionaryStore.getAudioUrl(entry) }}
        label={t('dictionary.entry.listen', { headword: entry.headword })}
        variant={audioVariant}
        size={48}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  texts: { flex: 1 },
  phoneticNote: { fontFamily: FONTS.phonetic },
});
