// Writes the three feedback sounds to assets/sounds. Run: npx tsx scripts/generateSounds.ts
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { FeedbackSignal } from '../src/core/common/systemServices';

interface Tone {
  /** 0 is silence. */
  frequencyHz: number;
  durationMs: number;
}

const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTE_COUNT = 44;
const PEAK_AMPLITUDE = 0.9 * 0x7fff;
const FADE_MS = 5;
const OUTPUT_DIRECTORY = join(__dirname, '../assets/sounds');

// The sounds differ in pitch, rhythm and length, so they remain distinct in a noisy room.
const SOUNDS: Record<FeedbackSignal, Tone[]> = {
  posted: [{ frequencyHz: 2350, durationMs: 90 }],
  duplicate: [
    { frequencyHz: 1175, durationMs: 70 },
    { frequencyHz: 0, durationMs: 60 },
    { frequencyHz: 1175, durationMs: 70 },
  ],
  failed: [
    { frequencyHz: 620, durationMs: 160 },
    { frequencyHz: 415, durationMs: 300 },
  ],
};

function renderTone({ frequencyHz, durationMs }: Tone): number[] {
  const sampleCount = Math.round((SAMPLE_RATE_HZ * durationMs) / 1000);
  const fadeSampleCount = (SAMPLE_RATE_HZ * FADE_MS) / 1000;
  return Array.from({ length: sampleCount }, (_, index) => {
    const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ;
    // The third harmonic keeps low tones audible on a phone speaker; the fades prevent clicks.
    const waveform = Math.sin(phase) + Math.sin(3 * phase) / 3;
    const gain = Math.min(1, index / fadeSampleCount, (sampleCount - index) / fadeSampleCount);
    return Math.round(PEAK_AMPLITUDE * gain * waveform);
  });
}

/** Encodes `samples` as a mono, 16-bit PCM WAV file. */
function encodeWav(samples: number[]): Buffer {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(WAV_HEADER_BYTE_COUNT + dataByteCount);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Format chunk size
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataByteCount, 40);
  samples.forEach((sample, index) =>
    file.writeInt16LE(sample, WAV_HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE),
  );
  return file;
}

for (const [signal, tones] of Object.entries(SOUNDS)) {
  writeFileSync(join(OUTPUT_DIRECTORY, `${signal}.wav`), encodeWav(tones.flatMap(renderTone)));
}
