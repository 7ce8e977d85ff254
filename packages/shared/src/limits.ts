export const MAX_RECORDING_SECONDS = 90;
export const MAX_TYPED_ANSWER_LENGTH = 600;
export const MAX_TRANSCRIPT_LENGTH = 2000;
export const MAX_WRITING_LENGTH = 300;

export const MAX_HEADWORD_LENGTH = 80;
export const MAX_LOOKUP_BATCH_SIZE = 300;

export const MIN_STORY_WORD_COUNT = 4;
export const MAX_STORY_WORD_COUNT = 8;

export const MAX_SYNC_BATCH_SIZE = 500;
export const MAX_INTERVAL_DAYS = 36_500;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_RESEND_SECONDS = 60;

export const TRIAL_DURATION_HOURS = 168;
