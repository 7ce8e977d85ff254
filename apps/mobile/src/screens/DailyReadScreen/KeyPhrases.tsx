import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/common';
import { useWordCard } from '@/hooks/useCards';
import { styles } from './styles';

interface KeyPhraseChipProps {
  phrase: string;
  isSeen: boolean;
  onPress(): void;
}

function KeyPhraseChip({ phrase, isSeen, onPress }: KeyPhraseChipProps): ReactNode {
  const { t } = useTranslation();
  const isSaved = useWordCard(phrase) !== undefined;
  const text = isSeen ? t('daily.phrases.seen', { phrase }) : phrase;
  return (
    <Chip
      variant={isSeen ? 'success' : 'outline'}
      icon={isSaved ? 'bookmark' : undefined}
      aria-label={isSaved ? t('reader.savedWord', { word: text }) : text}
      accessibilityHint={t('daily.phrases.hint')}
      onPress={onPress}
    >
      {text}
    </Chip>
  );
}

interface KeyPhrasesProps {
  phrases: readonly string[];
  seenPhrases: readonly string[];
  onPhrasePress(phrase: string): void;
}

export function KeyPhrases({ phrases, seenPhrases, onPhrasePress }: KeyPhrasesProps): ReactNode {
  return (
    <View style={styles.phrases}>
      {phrases.map((phrase) => (
        <KeyPhraseChip
          key={phrase}
          phrase={phrase}
          isSeen={seenPhrases.includes(phrase)}
          onPress={() => onPhrasePress(phrase)}
        />
      ))}
    </View>
  );
}
