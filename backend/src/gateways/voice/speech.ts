import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { VoiceMessage } from '../interfaces';

export const MESSAGE_FILE_NAME = 'message.wav';
export const MAX_MESSAGE_DURATION_SEC = 45;

const WORDS_PER_MINUTE = 150;

const runProgram = promisify(execFile);

/** Writes `MESSAGE_FILE_NAME` to `directory`: `text` spoken three times, as 8 kHz mono PCM. */
export async function synthesizeSpeech(
  { text, language }: VoiceMessage,
  directory: string,
  signal: AbortSignal,
): Promise<void> {
  // A file keeps `text` from being read as options. espeak-ng reads "[[" as phoneme input.
  await writeFile(join(directory, 'message.txt'), text.replace(/[[\]]/g, ' '));
  // espeak-ng creates a PulseAudio runtime directory even when it writes to a file.
  const options = { cwd: directory, env: { ...process.env, XDG_RUNTIME_DIR: directory }, signal };
  await runProgram(
    'espeak-ng',
    ['-v', language, '-s', String(WORDS_PER_MINUTE), '-f', 'message.txt', '-w', 'speech.wav'],
    options,
  );
  const effects = `gain -3 rate 8000 pad 1 repeat 2 trim 0 ${MAX_MESSAGE_DURATION_SEC}`;
  await runProgram('sox', ['speech.wav', MESSAGE_FILE_NAME, ...effects.split(' ')], options);
}
