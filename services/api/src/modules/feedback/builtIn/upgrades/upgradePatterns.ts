import type { Level } from '@mynah/shared';
import { parsePatterns, type RewritePattern } from '../patterns/parsePatterns';
import { C1_PATTERNS, C2_PATTERNS } from './advanced';
import { A1_PATTERNS, A2_PATTERNS } from './elementary';
import { B1_PATTERNS, B2_PATTERNS } from './intermediate';

/** Rewrites by the level of the language that they introduce. Within a level, an earlier one is preferred. */
export const UPGRADE_PATTERNS: Record<Level, RewritePattern[]> = {
  A1: parsePatterns(A1_PATTERNS),
  A2: parsePatterns(A2_PATTERNS),
  B1: parsePatterns(B1_PATTERNS),
  B2: parsePatterns(B2_PATTERNS),
  C1: parsePatterns(C1_PATTERNS),
  C2: parsePatterns(C2_PATTERNS),
};
