import { parseWordMap } from '../../lexicon/wordList';
import { findDependent, getPhraseSpan, quoteSpan } from '../../parser/dependencies';
import { matchesText } from '../../parser/tokenContext';
import { definePatternRule, defineViolationRule } from '../defineRule';

const SUBJECT_FORMS = parseWordMap('me:I him:he her:she us:we them:they');
const OBJECT_FORMS = parseWordMap('i:me he:him she:her we:us they:them');

/** "Him is my friend", "I went with she". */
export const pronounCase = defineViolationRule('pronounCase', ({ word: pronoun }, sentence) => {
  const replacement = (pronoun.relation === 'subject' ? SUBJECT_FORMS : OBJECT_FORMS).get(pronoun.text);
  if (!replacement || !sentence.isComplete || matchesText(pronoun.previous, /^(?:than|as|like|but|except)$/))
    return null;
  // In "and after I go to bed", the pronoun is the subject of the verb.
  if (matchesText(pronoun.previous, /^(?:after|before|since|until)$/) && pronoun.next?.wordClass === 'Verb')
    return null;
  // In "it hurt they feelings", a possessive was meant.
  if (pronoun.relation !== 'subject' && matchesText(pronoun.next, /ing$/)) return null;
  if (pronoun.relation !== 'subject')
    return { kind: 'objectPronoun', span: pronoun, replacement, cue: pronoun.parent };
  if (['Verb', 'Preposition'].includes(pronoun.previous?.wordClass ?? '')) return null;
  const conjunct = findDependent(pronoun, 'conjunct');
  if (!conjunct || replacement !== 'I')
    return { kind: 'subjectPronoun', span: pronoun, replacement, cue: pronoun.parent };
  const companion = quoteSpan(sentence, getPhraseSpan(conjunct));
  return {
    kind: 'subjectPronoun',
    span: getPhraseSpan(pronoun),
    replacement: `${SUBJECT_FORMS.get(companion) ?? companion} and I`,
    cue: pronoun.parent,
  };
});

/** "She name is Lan", "a friend of me". */
export const possessivePronoun = definePatternRule(
  'possessivePronoun',
  `
  ^|and|but [i|me] name|mother|father|sister|brother|family|hobby|job|house|favorite|favourite <Noun>? is|was => my
  ^|and|but [he|him] name|mother|father|sister|brother|family|hobby|job|house|wife|favorite|favourite <Noun>? is|was => his
  ^|and|but [she] name|mother|father|sister|brother|family|hobby|job|house|husband|hair|favorite|favourite <Noun>? is|was => her
  ^|and|but [they|them] names|parents|children|house is|are|was|were => their
  ^|and|but [it] name|color|colour is|was => its
  what is|'s [you] name|job|hobby|favorite|favourite => your
  with|to|for|of [he|him] mother|father|wife|family|friends|parents => his
  with|to|for|of [they] family|friends|parents|children => their
  a @friend of [me|my] $|is|was|who => mine
  is|was|are [my] $ => mine
  is|was|are [your] $ => yours
  this|that|it is|'s [mine] <Noun.countOnly> $ => my
  <Preposition> [they] own => their
  `,
);
