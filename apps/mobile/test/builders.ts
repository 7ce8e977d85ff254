import { randomUUID } from 'node:crypto';
import {
  type DictEntry,
  findWordSpans,
  type Lesson,
  type MistakeCard,
  type Profile,
  type Sense,
  type Sentence,
  sliceSpan,
  WAVEFORM_BAR_COUNT,
  type WordCard,
} from '@mynah/shared';
import { createMistakeCard, createWordCard } from '@/domain/review/createCard';

/** A Wednesday, 10:00 in Berlin. */
export const NOW = new Date('2027-01-13T09:00:00Z');

const LEMMAS: Record<string, string> = { bought: 'buy', buys: 'buy', went: 'go', habits: 'habit' };

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: randomUUID(),
    nativeLang: 'vi',
    level: 'A2',
    englishOnly: false,
    reminderTime: null,
    accountId: null,
    createdAt: NOW.toISOString(),
    updatedAt: NOW.toISOString(),
    ...overrides,
  };
}

export function buildWordCard(overrides: Partial<WordCard> = {}): WordCard {
  return { ...createWordCard({ headword: 'habit' }, randomUUID(), NOW), ...overrides };
}

export function buildMistakeCard(overrides: Partial<MistakeCard> = {}): MistakeCard {
  const draft = {
    wrong: "She don't like coffee.",
    correct: "She doesn't like coffee.",
    explanation: '“She” là ngôi thứ ba số ít, nên dùng “doesn’t”.',
    tip: 'He, she, it luôn đi với “does”.',
    example: "He doesn't eat meat.",
  };
  return { ...createMistakeCard(draft, randomUUID(), NOW), ...overrides };
}

/** Sentence `n` is spoken from `n × 3000` to `n × 3000 + 2500` ms. */
export function buildSentences(texts: readonly string[], phrases: readonly string[] = []): Sentence[] {
  return texts.map((text, idx) => ({
    idx,
    text,
    speaker: null,
    tokens: findWordSpans(text).map((span) => {
      const word = sliceSpan(text, span).toLowerCase();
      return { ...span, lemma: LEMMAS[word] ?? word, pos: 'noun' };
    }),
    phraseSpans: phrases
      .filter((phrase) => text.includes(phrase))
      .map((phrase) => ({ phrase, start: text.indexOf(phrase), end: text.indexOf(phrase) + phrase.length })),
    audioStartMs: idx * 3000,
    audioEndMs: idx * 3000 + 2500,
    waveform: Array(WAVEFORM_BAR_COUNT).fill(50),
  }));
}

export function buildLesson(id: string, texts: readonly string[], overrides: Partial<Lesson> = {}): Lesson {
  const { targetPhrases = ['used to', 'take my time'] } = overrides;
  return {
    id,
    courseId: 'general-a2',
    track: 'general',
    level: 'A2',
    title: id,
    free: true,
    coverUrl: `/media/${id}.webp`,
    wordCount: 120,
    phraseCount: targetPhrases.length,
    durationMs: texts.length * 3000,
    note: null,
    sentences: buildSentences(texts, targetPhrases),
    targetPhrases,
    speakingPrompt: 'How are your mornings different now?',
    writingPrompt: 'Write one sentence about your morning.',
    frames: ['I used to ___, but now I ___.', 'I take my time when I ___.'],
    audioUrl: `/media/${id}.m4a`,
    audioExpiresAt: null,
    ...overrides,
  };
}

export function buildEntry(
  headword: string,
  senseOverrides: Partial<Sense> = {},
  forms: string[] = [],
): DictEntry {
  const sense: Sense = {
    pos: 'noun',
    ipa: 'ˈtɛst',
    def: 'A definition.',
    example: null,
    collocations: [],
    translations: {},
    ...senseOverrides,
  };
  const { ipa, pos, collocations, translations } = sense;
  const audioUrl = `/speech/${encodeURIComponent(headword)}.m4a`;
  return { headword, ipa, pos, collocations, translations, audioUrl, senses: [sense], forms, source: 'core' };
}
