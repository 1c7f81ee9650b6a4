/** Synthesises the Brew mode cues as mono 16-bit PCM WAV files in assets/sounds. */
import { Buffer } from 'node:buffer';
import { mkdirSync, writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = new URL('../assets/sounds/', import.meta.url);

const SAMPLE_RATE_HZ = 24000;
const BYTES_PER_SAMPLE = 2;
const MAX_INT16 = 32767;
const WAV_HEADER_BYTES = 44;

// -1 dBFS leaves headroom for resampling to the device's output rate.
const PEAK_AMPLITUDE = 0.89;

// Every note ramps from and to zero, because a discontinuity is audible as a click.
const ATTACK_SECONDS = 0.004;
const RELEASE_SECONDS = 0.05;

// Every fundamental is above 750 Hz, because phone speakers attenuate lower frequencies.
const FREQUENCIES_HZ = { G5: 783.99, C6: 1046.5, E6: 1318.51, G6: 1567.98, C7: 2093 };

// A timbre lists the gain of each harmonic, starting at the fundamental.
const SOFT_TIMBRE = [1, 0.2];
const BELL_TIMBRE = [1, 0.4, 0.15, 0.08];
const REED_TIMBRE = [1, 0, 0.45, 0, 0.15];

/** Each note's `start` and `duration` are in seconds; `decaySeconds` is the decay time constant. */
const SOUNDS = {
  tick: {
    timbre: SOFT_TIMBRE,
    decaySeconds: 0.05,
    notes: [{ pitch: 'C6', start: 0, duration: 0.09 }],
  },
  pour: {
    timbre: BELL_TIMBRE,
    decaySeconds: 0.22,
    notes: [
      { pitch: 'C6', start: 0, duration: 0.14 },
      { pitch: 'E6', start: 0.11, duration: 0.14 },
      { pitch: 'G6', start: 0.22, duration: 0.42 },
    ],
  },
  // Differs from `pour` in direction, rhythm and timbre, so the two remain distinct in noise.
  stop: {
    timbre: REED_TIMBRE,
    decaySeconds: 0.26,
    notes: [
      { pitch: 'E6', start: 0, duration: 0.18 },
      { pitch: 'G5', start: 0.22, duration: 0.38 },
    ],
  },
  step: {
    timbre: BELL_TIMBRE,
    decaySeconds: 0.24,
    notes: [{ pitch: 'E6', start: 0, duration: 0.7 }],
  },
  done: {
    timbre: BELL_TIMBRE,
    decaySeconds: 0.2,
    notes: [
      { pitch: 'G6', start: 0, duration: 0.17 },
      { pitch: 'E6', start: 0.14, duration: 0.17 },
      { pitch: 'G6', start: 0.28, duration: 0.15 },
      { pitch: 'C7', start: 0.42, duration: 0.54 },
    ],
  },
};

function getSampleCount(seconds) {
  return Math.round(seconds * SAMPLE_RATE_HZ);
}

/** Raised-cosine ramp: 0 at `progress` 0, and 1 at `progress` 1 or greater. */
function getRampGain(progress) {
  return (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2;
}

function synthesiseNote({ pitch, duration }, { timbre, decaySeconds }) {
  return Float64Array.from({ length: getSampleCount(duration) }, (_, sampleIndex) => {
    const time = sampleIndex / SAMPLE_RATE_HZ;
    const attackGain = getRampGain(time / ATTACK_SECONDS);
    const releaseGain = getRampGain((duration - time) / RELEASE_SECONDS);

    let sample = 0;
    timbre.forEach((harmonicGain, harmonicIndex) => {
      const harmonicNumber = harmonicIndex + 1;
      const phase = 2 * Math.PI * FREQUENCIES_HZ[pitch] * harmonicNumber * time;
      // Higher harmonics decay faster, as in a struck instrument.
      const decayGain = Math.exp((-time * Math.sqrt(harmonicNumber)) / decaySeconds);
      sample += harmonicGain * decayGain * Math.sin(phase);
    });
    return sample * attackGain * releaseGain;
  });
}

function mixNotes(sound) {
  const endOffsets = sound.notes.map(
    (note) => getSampleCount(note.start) + getSampleCount(note.duration),
  );
  const samples = new Float64Array(Math.max(...endOffsets));
  for (const note of sound.notes) {
    const startOffset = getSampleCount(note.start);
    synthesiseNote(note, sound).forEach((sample, sampleIndex) => {
      samples[startOffset + sampleIndex] += sample;
    });
  }
  return samples;
}

function normaliseSamples(samples) {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE);
}

function encodeWav(samples) {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);

  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4); // RIFF chunk size
  wav.write('WAVE', 8);
  wav.write('fmt ', 12);
  wav.writeUInt32LE(16, 16); // fmt chunk size
  wav.writeUInt16LE(1, 20); // PCM format tag
  wav.writeUInt16LE(1, 22); // channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28); // byte rate
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32); // block alignment
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34); // bit depth
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);

  samples.forEach((sample, sampleIndex) => {
    const byteOffset = WAV_HEADER_BYTES + sampleIndex * BYTES_PER_SAMPLE;
    wav.writeInt16LE(Math.round(sample * MAX_INT16), byteOffset);
  });
  return wav;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, sound] of Object.entries(SOUNDS)) {
  const wav = encodeWav(normaliseSamples(mixNotes(sound)));
  writeFileSync(new URL(`${name}.wav`, OUTPUT_DIRECTORY), wav);
  console.log(`Wrote assets/sounds/${name}.wav (${wav.length} bytes)`);
}
