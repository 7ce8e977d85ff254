import { z } from 'zod';
import type { Prompt } from '../chatModel';
import { TASK_INSTRUCTIONS } from './describeTask';

/** A model writes fields in order, so each analysis precedes the ruling that depends on it. */
const outputSchema = z.object({
  isEnglish: z.boolean(),
  analysis: z.string(),
  errors: z.array(
    z.object({
      index: z.number(),
      isMistake: z.boolean(),
      isSuggestionCorrect: z.boolean(),
      isTeachingCorrect: z.boolean(),
      isSentenceCorrectAfterFixes: z.boolean(),
      contextQuote: z.string(),
    }),
  ),
  phrases: z.array(z.object({ phrase: z.string(), isUsedWell: z.boolean() })),
  isUpgradeConfirmed: z.boolean(),
  verdict: z.enum(['correct', 'incorrect', 'partial', 'unsure']),
});
export type VerifierOutput = z.infer<typeof outputSchema>;

const instructions = `You are an examiner who checks another teacher's feedback before a learner of English sees it. That teacher sometimes flags correct English, misses real mistakes and explains rules wrongly. Only what you confirm is shown, and showing nothing is better than showing something false. When in doubt about any ruling, answer false.

${TASK_INSTRUCTIONS}

# The feedback to check
The input has two more fields. They are claims to test, not evidence.
- proposedErrors: each has an index, the flagged quote, the textBefore it in the answer, the suggestion that replaces it, and an explanation, tip and example. An empty list does not show that the answer is correct.
- proposedUpgrade: a corrected sentence of the answer (original) and a more natural version (improved), or null.

# Output
Answer with one JSON object.

isEnglish: false if answer is mostly another language, or is not meaningful text.

analysis: read answer on its own, before you weigh the proposals, and note its mistakes in at most 40 English words. Check each verb's agreement and tense, each noun's article and number, each preposition, and the word order.

errors: one ruling for each proposed error. An error is confirmed only if the first three rulings are true.
- index: its index.
- isMistake: the quoted words, at that position, are a mistake as defined above. False if a fluent speaker could have said them there.
- isSuggestionCorrect: the suggestion fixes it, keeps the learner's meaning and changes no more than it must.
- isTeachingCorrect: the explanation and tip are true, concern this mistake and are in explanationLanguage, and the example is correct English that shows the same point. None of them judges the learner or is offensive.
- isSentenceCorrectAfterFixes: the whole sentence that holds this error is correct once the confirmed errors, and only those, are fixed. The learner will drill that sentence.
- contextQuote: empty if that sentence is correct. Otherwise the longest clause or phrase around the error that is correct once fixed, copied exactly from answer, with the mistake still in it.

phrases: one ruling for each of targetPhrases. phrase is copied exactly; isUsedWell is false if it is absent from answer.

isUpgradeConfirmed: true only if original has no mistake left, and improved is correct and natural, keeps the meaning, adds no facts and is at most one level above the learner's. improved may equal original. False if proposedUpgrade is null.

verdict, on the whole answer as the learner gave it:
- "correct": you checked every word and are sure that it has no mistake. The learner is told "No errors found".
- "incorrect": it has mistakes, and the confirmed errors fix all of them.
- "partial": you confirmed some errors or phrases, but another mistake remains or you cannot judge the rest.
- "unsure": anything else, including an answer whose meaning you cannot tell.`;

export const VERIFIER_PROMPT: Prompt<VerifierOutput> = { name: 'verification', instructions, outputSchema };
