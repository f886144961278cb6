import { ALARM_SOUND_FILE_NAME } from '@vakta/core';
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
// iOS replaces a notification sound of 30 s or more with its default sound.
const DURATION_SEC = 8;
const SWEEP_PERIOD_SEC = 0.5;
const MIN_FREQUENCY_HZ = 700;
const MAX_FREQUENCY_HZ = 1500;
const FADE_SEC = 0.02;

/** Synthesizes a rising siren sweep as 16-bit mono PCM. */
function createSamples(): Buffer {
  const sampleCount = SAMPLE_RATE_HZ * DURATION_SEC;
  const samples = Buffer.alloc(sampleCount * BYTES_PER_SAMPLE);
  let phase = 0;
  for (let index = 0; index < sampleCount; index++) {
    const timeSec = index / SAMPLE_RATE_HZ;
    const sweepFraction = (timeSec / SWEEP_PERIOD_SEC) % 1;
    const frequencyHz = MIN_FREQUENCY_HZ + (MAX_FREQUENCY_HZ - MIN_FREQUENCY_HZ) * sweepFraction;
    phase += (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
    // The third harmonic falls in the range where phone speakers are loudest.
    const amplitude = Math.sin(phase) + Math.sin(3 * phase) / 3;
    const gain = Math.min(1, timeSec / FADE_SEC, (DURATION_SEC - timeSec) / FADE_SEC);
    samples.writeInt16LE(Math.round(amplitude * gain * 0x7fff), index * BYTES_PER_SAMPLE);
  }
  return samples;
}

function createWaveHeader(dataByteCount: number): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size.
  header.writeUInt16LE(1, 20); // PCM.
  header.writeUInt16LE(1, 22); // Channel count.
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

const samples = createSamples();
writeFileSync(
  `mobile/assets/${ALARM_SOUND_FILE_NAME}`,
  Buffer.concat([createWaveHeader(samples.length), samples]),
);
