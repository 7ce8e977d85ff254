import type { DictEntry } from '@mynah/shared';
import { createSpeechUrl } from '../speech/speechUrl';
import { getSpokenText } from './getSpokenText';
import { listEntryForms } from './listEntryForms';
import type { StoredEntry } from './types';

export function buildDictEntry(entry: StoredEntry, serverSecret: string): DictEntry {
  const { headword, senses, source } = entry;
  const [{ ipa, pos, translations }] = senses;
  return {
    headword,
    ipa,
    audioUrl: createSpeechUrl(serverSecret, headword, getSpokenText(headword, ipa)),
    pos,
    senses,
    collocations: [...new Set(senses.flatMap((sense) => sense.collocations))],
    translations,
    forms: listEntryForms(entry),
    source,
  };
}
