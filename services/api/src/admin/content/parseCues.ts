import type { AudioRange } from '../../modules/speech/types';

export interface Cue extends AudioRange {
  /** The line of the cue's timings. */
  line: number;
  text: string;
}

interface ParsedCues {
  cues: Cue[];
  malformedLines: number[];
}

const ARROW = '-->';
/** Hours are optional in WebVTT, and SRT has a decimal comma. */
const TIMESTAMP_PATTERN = /^\s*(?:(\d+):)?([0-5]?\d):([0-5]\d)(?:[.,](\d{1,3}))?(?:\s|$)/;

function parseTimestamp(text: string): number | null {
  const match = TIMESTAMP_PATTERN.exec(text);
  if (!match) return null;
  const [, hours = '0', minutes, seconds, fraction = ''] = match;
  return (
    (Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds)) * 1000 + Number(fraction.padEnd(3, '0'))
  );
}

/** Reads the cues of a WebVTT or SRT file, with their line numbers. Cue settings and markup are dropped. */
export function parseCues(source: string): ParsedCues {
  const cues: Cue[] = [];
  const malformedLines: number[] = [];
  let openCue: Cue | null = null;
  for (const [index, text] of source.split('\n').entries()) {
    if (text.includes(ARROW)) {
      const [audioStartMs = null, audioEndMs = null] = text.split(ARROW).map(parseTimestamp);
      const line = index + 1;
      openCue =
        audioStartMs === null || audioEndMs === null ? null : { line, audioStartMs, audioEndMs, text: '' };
      if (openCue) cues.push(openCue);
      else malformedLines.push(line);
    } else if (text.trim() === '') {
      openCue = null;
    } else if (openCue) {
      openCue.text = `${openCue.text} ${text.replace(/<[^>]*>|\{[^}]*\}|&#?\w+;/g, '').trim()}`.trim();
    }
  }
  return { cues, malformedLines };
}
