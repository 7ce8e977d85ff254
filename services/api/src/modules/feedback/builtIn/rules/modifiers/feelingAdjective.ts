import { FEELING_ADJECTIVES } from '../../lexicon/data/adjectives';
import { hasTrait } from '../../lexicon/types';
import { parseWordMap } from '../../lexicon/wordList';
import { findDependent, findSubject } from '../../parser/dependencies';
import { matchesText } from '../../parser/tokenContext';
import type { Word } from '../../parser/types';
import { definePatternRule, defineWordRule } from '../defineRule';

const FEELINGS_BY_CAUSE = parseWordMap(FEELING_ADJECTIVES);
const CAUSES_BY_FEELING = parseWordMap('bored:boring excited:exciting interested:interesting');
const THING_PATTERN =
  /^(?:book|city|class|day|experience|film|game|job|lesson|movie|party|place|show|story|subject|topic|trip|work)$/;

/** A person can be boring, so only "I", "feel" or a following preposition shows that a feeling is meant. */
function describesFeeling(adjective: Word, subject: Word): boolean {
  if (
    !hasTrait(subject, 'subjectOnly', 'person') ||
    subject.text === 'they' ||
    findDependent(adjective, 'object')
  )
    return false;
  const hasCause = matchesText(
    adjective.next,
    adjective.text === 'interesting' ? /^(?:in|about)$/ : /^(?:about|of|with|by)$/,
  );
  return (
    hasCause ||
    (adjective.text !== 'amazing' &&
      (subject.text === 'i' || subject.text === 'we' || adjective.parent?.lemma === 'feel'))
  );
}

/** "I am interesting in art", "the film was very bored". */
export const feelingAdjective = defineWordRule((adjective) => {
  const feeling = FEELINGS_BY_CAUSE.get(adjective.text);
  const cause = CAUSES_BY_FEELING.get(adjective.text);
  const isPredicate =
    adjective.relation === 'complement' && /^(?:be|feel|get)$/.test(adjective.parent?.lemma ?? '');
  const subject = isPredicate ? findSubject(adjective) : undefined;
  if (feeling && subject && describesFeeling(adjective, subject))
    return { kind: 'feelingAdjective', span: adjective, replacement: feeling };
  const described = adjective.relation === 'modifier' ? adjective.parent : subject;
  return cause && THING_PATTERN.test(described?.lemma ?? '')
    ? { kind: 'feelingAdjective', span: adjective, replacement: cause }
    : null;
});

/** "I was very surprise", "I feel relax". */
export const missingFeelingEnding = definePatternRule(
  'wordForm',
  `
  i|we|he|she|they @be|@feel very|so|really [surprise|worry|excite|relax|stress|shock|confuse|disappoint|scare|bore|embarrass|satisfy] !free => $4:participle
  i|we|he|she|they|me @feel [relax|excite|confuse|disappoint|embarrass|satisfy|bore] => $3:participle
  @store|@shop|@bank|@restaurant|@museum|@office|@library @be [close] on|today|now|at => closed
  `,
);
