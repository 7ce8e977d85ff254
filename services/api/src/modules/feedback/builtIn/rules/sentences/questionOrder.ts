import { conjugate, conjugateLike, getSubjectAgreement, getTense } from '../../editing/conjugate';
import { findDependent, findFirstWord, getPhraseSpan, joinSpans, quoteSpan } from '../../parser/dependencies';
import { hasEarlierToken, isBoundary, matchesText } from '../../parser/tokenContext';
import { defineViolationRule } from '../defineRule';

/** "Where you live?", "Why she is sad?" */
export const questionOrder = defineViolationRule(
  'missingInversion',
  ({ word: verb, trigger: whWord }, sentence) => {
    const subject = findDependent(verb, 'subject');
    const opener = findFirstWord(whWord).previous;
    if (!subject || !sentence.isComplete || !(isBoundary(opener) || matchesText(opener, /^(?:and|but|so)$/)))
      return null;
    const span = getPhraseSpan(subject);
    const subjectText = quoteSpan(sentence, span);
    const cue = getPhraseSpan(whWord);
    if (verb.wordClass === 'Auxiliary') {
      const auxiliary = joinSpans(verb, verb.next?.text === "n't" ? verb.next : verb);
      if (verb.text.startsWith("'") || verb.previous?.end !== span.end) return null;
      return {
        kind: 'questionOrder',
        span: joinSpans(span, auxiliary),
        replacement: `${quoteSpan(sentence, auxiliary)} ${subjectText}`,
        cue,
      };
    }
    if (verb.wordClass !== 'Verb' || verb.form === 'gerund') {
      return {
        kind: 'questionOrder',
        span,
        replacement: `${conjugate('be', 'present', getSubjectAgreement(subject))} ${subjectText}`,
        cue,
      };
    }
    const adverbs = sentence.text.slice(span.end, verb.start);
    return {
      kind: 'questionOrder',
      span: joinSpans(span, verb),
      replacement: `${conjugateLike('do', verb)} ${subjectText}${adverbs}${verb.lemma}`,
      cue,
    };
  },
);

/** "I don't know where is the station". */
export const embeddedQuestionOrder = defineViolationRule(
  'embeddedInversion',
  ({ word: auxiliary, trigger: whWord }, sentence) => {
    const subject = findDependent(auxiliary, 'subject');
    const isEmbedded = auxiliary.relation === 'clause' && !hasEarlierToken(auxiliary.first, /^[":]$/);
    if (!subject || !isEmbedded || auxiliary.next?.wordClass === 'Negator' || auxiliary.text.startsWith("'"))
      return null;
    const subjectSpan = getPhraseSpan(subject);
    const subjectText = quoteSpan(sentence, subjectSpan);
    const verb = findDependent(auxiliary, 'complement');
    const cue = getPhraseSpan(whWord);
    if (auxiliary.lemma !== 'do' || !verb) {
      return {
        kind: 'embeddedQuestion',
        span: joinSpans(auxiliary, subjectSpan),
        replacement: `${subjectText} ${auxiliary.text}`,
        cue,
      };
    }
    const mainVerb = conjugate(verb.lemma, getTense(auxiliary), getSubjectAgreement(subject));
    const adverbs = sentence.text.slice(subjectSpan.end, verb.start);
    return {
      kind: 'embeddedQuestion',
      span: joinSpans(auxiliary, verb),
      replacement: subjectText + adverbs + mainVerb,
      cue,
    };
  },
);
