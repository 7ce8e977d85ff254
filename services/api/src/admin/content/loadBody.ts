import { countWords, findWordSpans, normalizeHeadword, sliceSpan } from '@mynah/shared';
import type { SentenceText } from '../../db/schema/catalog';
import { findPhraseSpans } from '../../language/findPhraseSpans';
import { findHeadword, type HeadwordIndex } from '../../language/headwordIndex';
import { tokenizeSentence } from '../../language/tokenizeSentence';
import { type NarrationScript, NARRATOR_VOICE } from '../../modules/speech/types';
import { applySenseOverrides } from './applySenseOverrides';
import type { BodySource, SentenceSource } from './fileSchemas';
import { loadRecording } from './loadRecording';
import type { YamlFile } from './readYamlFile';
import type { LoadContext } from './types';

/** The text of a lesson or an article, ready to publish. */
interface Body {
  sentences: SentenceText[];
  wordCount: number;
  /** Spelled as their dictionary headwords. */
  phrases: string[];
  script: NarrationScript;
}

interface PhraseList {
  field: 'targetPhrases' | 'keyPhrases';
  phrases: string[];
}

function listOverrideProblems({ text, lemmas = {} }: SentenceSource, headwordIndex: HeadwordIndex): string[] {
  const words = findWordSpans(text).map((span) => normalizeHeadword(sliceSpan(text, span)));
  return Object.entries(lemmas).flatMap(([word, lemma]) => {
    if (!words.includes(normalizeHeadword(word))) return [`lemmas: "${word}" is not a word of this sentence`];
    return findHeadword(headwordIndex, lemma).length > 0 ? [] : [`lemmas: "${lemma}" is not a core headword`];
  });
}

/** Tokenizes a text and marks its phrases. Reports unknown words, speakers and phrases. */
export async function loadBody(
  source: BodySource,
  phraseList: PhraseList,
  file: YamlFile,
  { headwordIndex, coreEntriesByKey, problems }: LoadContext,
): Promise<Body> {
  const phrases = phraseList.phrases.map((phrase) => findHeadword(headwordIndex, phrase)[0]?.lemma ?? phrase);

  const sentences = source.sentences.map((sentence, idx) => {
    const { text, speaker = null, lemmas } = sentence;
    const { tokens: taggedTokens, unknownWords } = tokenizeSentence(text, {
      headwordIndex,
      names: source.names,
      lemmas,
    });
    const tokens = applySenseOverrides(taggedTokens, sentence, coreEntriesByKey, (word, message) =>
      file.reportProblem(['sentences', idx, 'senses', word], `senses: ${message}`),
    );
    for (const word of new Set(unknownWords)) {
      file.reportProblem(
        ['sentences', idx],
        `"${word}" has no core dictionary entry. Add one, or list it under names.`,
      );
    }
    for (const message of listOverrideProblems(sentence, headwordIndex)) {
      file.reportProblem(['sentences', idx, 'lemmas'], message);
    }
    if (speaker && !Object.hasOwn(source.speakers, speaker)) {
      file.reportProblem(
        ['sentences', idx, 'speaker'],
        `The speaker "${speaker}" is not listed under speakers`,
      );
    }
    const phraseSpans = phrases
      .flatMap((phrase) =>
        findPhraseSpans(text, phrase).flatMap((spans) => spans.map((span) => ({ ...span, phrase }))),
      )
      .sort((first, second) => first.start - second.start);
    return { idx, text, speaker, tokens, phraseSpans };
  });

  const foundPhrases = new Set(
    sentences.flatMap(({ phraseSpans }) => phraseSpans.map((span) => span.phrase)),
  );
  for (const [index, phrase] of phrases.entries()) {
    const fieldPath = [phraseList.field, index];
    if (!foundPhrases.has(phrase))
      file.reportProblem(fieldPath, `The phrase "${phrase}" does not occur in the text`);
    if (findHeadword(headwordIndex, phrase).length === 0) {
      file.reportProblem(fieldPath, `The phrase "${phrase}" has no core dictionary entry`);
    }
  }

  const utterances = source.sentences.map(({ text, spokenText, speaker = '' }) => ({
    text,
    spokenText,
    voice: source.speakers[speaker] ?? NARRATOR_VOICE,
  }));
  return {
    sentences,
    phrases,
    wordCount: sentences.reduce((count, { text }) => count + countWords(text), 0),
    script: { utterances, recording: await loadRecording(source, file, problems) },
  };
}
