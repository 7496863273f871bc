// The preview serves them beside its page.
export const SAMPLE_AUDIO_BASE = 'audio';
