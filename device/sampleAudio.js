/** Where the sample book's tunes are. A phone build does not carry them. */
export const SAMPLE_AUDIO_BASE = null;
