import { getSpeechDurationMs } from '../../test/fakes/createFakeSpeechEngine';

const SAMPLE_RATE_HZ = 8000;
const TONE_HZ = 330;
const TONE_AMPLITUDE = 6000;
const BYTES_PER_SAMPLE = 2;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;

function createTone(durationMs) {
  const sampleCount = (durationMs * SAMPLE_RATE_HZ) / 1000;
  return new Int16Array(sampleCount).map((_, index) => {
    const envelope = Math.sin((Math.PI * index) / sampleCount);
    const phase = (2 * Math.PI * TONE_HZ * index) / SAMPLE_RATE_HZ;
    return TONE_AMPLITUDE * envelope * Math.sin(phase);
  });
}

function createChunk(id, parts) {
  const body = new Blob(parts);
  return new Blob([id, Uint32Array.of(body.size), body]);
}

/** A WAV file with one tone for each word of `text`: a browser cannot record its own speech. */
export function createToneWav(text, rate) {
  const formatChunk = createChunk('fmt ', [
    Uint16Array.of(PCM_FORMAT, CHANNEL_COUNT),
    Uint32Array.of(SAMPLE_RATE_HZ, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE),
    Uint16Array.of(BYTES_PER_SAMPLE, BYTES_PER_SAMPLE * 8),
  ]);
  const dataChunk = createChunk(
    'data',
    text.split(/\s+/).map(word => createTone(getSpeechDurationMs(word, rate))),
  );
  const riffChunk = createChunk('RIFF', ['WAVE', formatChunk, dataChunk]);
  return new Blob([riffChunk], { type: 'audio/wav' });
}
