import type { DictEntry, WordCard } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { ClipButton } from '@/components/audio/ClipButton';
import { AppText } from '@/components/common';
import { Headword } from '@/components/word/Headword';
import { SpanText } from '@/components/word/SpanText';
import { selectSense } from '@/domain/dictionary/selectSense';
import { curlQuotes } from '@/domain/reading/curlQuotes';
import { useRuntime } from '@/hooks/useRuntime';
import { useStyles } from './styles';

function Pronunciation({ card, entry }: { card: WordCard; entry: DictEntry }): ReactNode {
  const { t } = useTranslation();
  const { dictionaryStore } = useRuntime();
  const sense = selectSense(entry, card);
  const posName = t(`common.partsOfSpeech.${sense.pos}`);
  return (
    <>
      <AppText variant="phonetic" color="textSecondary" align="center">
        {sense.ipa === '' ? posName : `/${sense.ipa}/ · ${posName}`}
      </AppText>
      {/* The audio is the first sense's, which is the wrong sound for a heteronym's other senses. */}
      {sense.ipa === entry.ipa && (
        <ClipButton
          clip={{ url: dictionaryStore.getAudioUrl(entry) }}
          label={t('dictionary.entry.listen', { headword: card.headword })}
          size={48}
        />
      )}
    </>
  );
}

interface WordFaceProps {
  card: WordCard;
  entry: DictEntry | null | undefined;
  onPress?(): void;
  /** The back's answer, shown between the word and its source sentence. */
  children?: ReactNode;
}

/** One side of a word card: the word, its pronunciation and the sentence that it was saved from. */
export function WordFace({ card, entry, onPress, children }: WordFaceProps): ReactNode {
  const styles = useStyles();
  const { source } = card;
  const isFront = children === undefined;
  return (
    <ScrollView alwaysBounceVertical={false} persistentScrollbar contentContainerStyle={styles.wordScroll}>
      {/* Claims each touch before Swiper does: a ScrollView cannot scroll while its ancestor is the responder. */}
      <Pressable
        accessible={false}
        focusable={false}
        android_disableSound
        onPress={onPress}
        style={[styles.wordContent, isFront && styles.wordFront]}
      >
        <View style={styles.centredGroup}>
          <Headword text={card.headword} align="center" />
          {(entry || isFront) && (
            <View style={styles.pronunciation}>{entry && <Pronunciation card={card} entry={entry} />}</View>
          )}
        </View>
        {children}
        {source && (
          <View style={styles.centredGroup}>
            <SpanText
              text={curlQuotes(source.sentence)}
              spans={[source]}
              emphasis="highlight"
              variant="study"
              color="textSecondary"
              align="center"
              accessibilityLanguage="en"
            />
            <AppText variant="caption" color="textSecondary" align="center">
              {source.title}
            </AppText>
          </View>
        )}
      </Pressable>
    </ScrollView>
  );
}
