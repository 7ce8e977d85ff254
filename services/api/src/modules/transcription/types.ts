export interface Transcriber {
  /** `wav` is a mono 16 kHz WAV file that passed the duration and silence checks. */
  transcribeAudio(wav: Buffer, signal: AbortSignal): Promise<string>;
}
