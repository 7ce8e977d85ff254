import type { Sentence } from '@mynah/shared';

/** A lesson or a Daily Read, as the reader shows it and the playback store plays it. */
export interface Reading {
  id: string;
  kind: 'lesson' | 'dailyRead';
  title: string;
  subtitle: string;
  coverUrl: string;
  sentences: readonly Sentence[];
  /** API-relative or local. Null without narration. */
  audioUrl: string | null;
  durationMs: number | null;
  /** A Daily Read's calendar date. */
  date?: string;
  /** The lesson needs full access. */
  isPaid?: boolean;
  /** When a signed `audioUrl` expires. */
  audioExpiresAt?: string | null;
}

/** Timings belong to one narration, so a lesson that was narrated again is a different reading. */
export function isSameReading(first: Reading | null, second: Reading): boolean {
  return first?.kind === second.kind && first.id === second.id && first.durationMs === second.durationMs;
}
