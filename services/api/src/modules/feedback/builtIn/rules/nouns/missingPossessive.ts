import { hasTrait } from '../../lexicon/types';
import { isOftenReadAs } from '../../lexicon/getReadings';
import { quoteSpan } from '../../parser/dependencies';
import { defineViolationRule } from '../defineRule';

/** "My sister name is Lan". */
export const missingPossessive = defineViolationRule(
  'missingPossessive',
  ({ word: owner, trigger: noun }, sentence) => {
    const isGroup = /^(?:people|children)$/.test(owner.text);
    const isFamiliar =
      isGroup ||
      hasTrait(owner, 'relative') ||
      /^(?:friend|best friend|parent|grandparent|neighbou?r|teacher|person)$/.test(owner.lemma);
    const mayBeVerb =
      isOftenReadAs(noun.text, 'Verb') && noun.relation !== 'subject' && noun.relation !== 'object';
    // In a transcript, "my friend carlos" has no capital to mark the name.
    const mayBeName =
      noun.text === 'bill' || !hasTrait(noun, 'countOnly', 'relative', 'uncountable', 'modifier', 'body');
    if (
      !isFamiliar ||
      (mayBeName && !isGroup) ||
      mayBeVerb ||
      !sentence.isComplete ||
      !(hasTrait(owner.previous, 'possessive') || isGroup)
    )
      return null;
    return {
      kind: 'possessive',
      span: owner,
      replacement:
        quoteSpan(sentence, owner) + (owner.form === 'plural' && owner.text.endsWith('s') ? "'" : "'s"),
      cue: noun,
    };
  },
);
