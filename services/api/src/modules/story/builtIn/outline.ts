/** A story whose plot explains why unrelated sentences are quoted in it. */
export interface Outline {
  title: string;
  opening: string;
  /**
   * Each beat quotes one line at `{}`: any statement, question or definition. Any selection of beats
   * must read well in any order. Spare beats replace those that contain one of the learner's words.
   */
  beats: readonly string[];
  ending: string;
}
