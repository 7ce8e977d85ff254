import type { GeneratedStory } from '../../../modules/story/types';
import type { StoryOutput } from './storyPrompt';

const MARKER_PATTERN = /\[\[([^[\]|]+)\|([^[\]|]+)\]\]/g;

/** Replaces each `[[headword|form]]` marker with its form, and records that span as a blank. */
export function parseStory({ title, paragraphs }: StoryOutput): GeneratedStory {
  const markedText = paragraphs.map((paragraph) => paragraph.trim()).join('\n\n');
  const blanks: GeneratedStory['blanks'] = [];
  let removedLength = 0;
  const text = markedText.replace(
    MARKER_PATTERN,
    (marker, headword: string, form: string, offset: number) => {
      const start = offset - removedLength;
      blanks.push({ start, end: start + form.length, headword });
      removedLength += marker.length - form.length;
      return form;
    },
  );
  return { title: title.trim(), text, blanks };
}
