import { applyCorrections, sliceSpan } from '@mynah/shared';
import { describe, expect, it } from 'vitest';
import { createBuiltInFeedbackEngine } from '../src/modules/feedback/builtIn/createBuiltInFeedbackEngine';
import { parseSentence } from '../src/modules/feedback/builtIn/parser/parseSentence';
import type { Rule } from '../src/modules/feedback/builtIn/rules/defineRule';
import { runFeedbackPipeline } from '../src/modules/feedback/runFeedbackPipeline';
import type { FeedbackTask } from '../src/modules/feedback/types';
import { buildTask } from './feedbackBuilders';

const engine = createBuiltInFeedbackEngine();

/** Runs the pipeline with the built-in engine. A crash fails the test, where the pipeline would return null. */
export function checkAnswer(input: string, overrides: Partial<FeedbackTask> = {}) {
  return runFeedbackPipeline(engine, buildTask(input, { nativeLang: 'en', ...overrides }), {
    onFailure: (reason) => expect.fail(reason),
  });
}

/** Converts "She [like>likes] tea." to "She like tea." */
export function removeAnnotations(annotatedText: string): string {
  return annotatedText.replace(/\[(.+?)>.+?\]/g, '$1');
}

/** Returns `input` with each reported error written as "[underlined>suggestion]". */
export async function annotateErrors(input: string, overrides: Partial<FeedbackTask> = {}) {
  const errors = (await checkAnswer(input, overrides))?.errors ?? [];
  return applyCorrections(
    input,
    errors.map((error) => ({ ...error, suggestion: `[${sliceSpan(input, error)}>${error.suggestion}]` })),
  );
}

/** Tests that `rule` and the pipeline report each error in `cases.flagged`, and the pipeline none in `cases.correct`. */
export function describeRule(name: string, rule: Rule, cases: { flagged: string[]; correct: string[] }) {
  describe(name, () => {
    it.each(cases.flagged)('corrects %s', async (annotatedText) => {
      const input = removeAnnotations(annotatedText);

      expect(await annotateErrors(input)).toBe(annotatedText);
      expect(rule(parseSentence(input))).not.toEqual([]);
    });

    it.each(cases.correct)('finds no error in %s', async (input) => {
      expect(await annotateErrors(input)).toBe(input);
    });
  });
}
