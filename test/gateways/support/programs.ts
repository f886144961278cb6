import { spawn } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { waitUntil } from '../../support/waitUntil';

/** Returns a file of deploy/ with each key of `replacements` replaced by its value. */
export function readDeployFile(fileName, replacements = {}) {
  let text = readFileSync(new URL(`../../../deploy/${fileName}`, import.meta.url), 'utf8');
  for (const [original, replacement] of Object.entries(replacements)) {
    if (!text.includes(original)) throw new Error(`deploy/${fileName} lacks "${original}"`);
    text = text.replaceAll(original, replacement);
  }
  return text;
}

/** A temporary directory, and programs that run in it until the calling test file ends. */
export function setUpPrograms() {
  const directory = mkdtempSync(join(tmpdir(), 'vakta-test-'));
  const programs = [];

  afterAll(async () => {
    await Promise.all(programs.map((program) => program.stop()));
    rmSync(directory, { recursive: true });
  });

  function startProgram(command, args) {
    const child = spawn(command, args.map(String), { cwd: directory });
    const program = {
      output: '',
      exitCode: new Promise((resolve) => child.once('close', resolve)),
      waitForOutput: (pattern) =>
        waitUntil(() => program.output.match(pattern), 30_000).catch(() => {
          throw new Error(`${command} did not print ${pattern}:\n${program.output.slice(-2000)}`);
        }),
      stop() {
        child.kill('SIGKILL');
        return program.exitCode;
      },
    };
    const appendOutput = (text) => (program.output += text);
    child.on('error', appendOutput);
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', appendOutput);
    }
    programs.push(program);
    return program;
  }

  return {
    directory,
    startProgram,
    readFile: (fileName) => readFileSync(join(directory, fileName), 'utf8'),
    writeFile: (fileName, text) => writeFileSync(join(directory, fileName), text),
  };
}
