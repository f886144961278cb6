import { spawn } from 'node:child_process';
import { readFile, symlink, writeFile } from 'node:fs/promises';
import { connect, type Socket } from 'node:net';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { findFreePort } from './findFreePort';

/** Time for the trunk to confirm CANCEL or BYE. */
const STOP_TIMEOUT_MS = 2000;

interface ControlMessage {
  /** Set on a command's response. */
  ok?: boolean;
  data?: string;
  /** Set on an event. */
  type?: string;
  param?: string;
  direction?: 'incoming' | 'outgoing';
}

export interface BaresipControl {
  sendCommand(command: string, params: string): void;
  messages: AsyncIterable<ControlMessage>;
}

interface BaresipOptions {
  /** Holds the operator's `config` and `accounts` files. */
  configDirectory: string;
  workingDirectory: string;
  /** Ends the process even if the backend is killed. */
  maxLifetimeSec: number;
  signal: AbortSignal;
}

/** Parses the netstrings (`<byte count>:<JSON>,`) of the ctrl_tcp module. */
async function* readMessages(socket: Socket): AsyncGenerator<ControlMessage> {
  let buffer = Buffer.alloc(0);
  for await (const chunk of socket) {
    buffer = Buffer.concat([buffer, chunk]);
    for (let colonIndex; (colonIndex = buffer.indexOf(':')) > 0;) {
      const endIndex = colonIndex + 1 + Number(buffer.toString('ascii', 0, colonIndex));
      if (buffer.length <= endIndex) break;
      yield JSON.parse(buffer.toString('utf8', colonIndex + 1, endIndex));
      buffer = buffer.subarray(endIndex + 1);
    }
  }
}

async function writeConfig({ configDirectory, workingDirectory }: BaresipOptions, port: number) {
  const lines = [
    `ctrl_tcp_listen 127.0.0.1:${port}`,
    // Two unconnected bridge devices stand in for a sound card.
    'audio_source aubridge,input',
    'audio_player aubridge,output',
    'audio_alert aubridge,alert',
    ...['g711', 'aufile', 'aubridge'].map((name) => `module ${name}.so`),
    ...['account', 'menu', 'ctrl_tcp'].map((name) => `module_app ${name}.so`),
    await readFile(join(configDirectory, 'config'), 'utf8'),
  ];
  await writeFile(join(workingDirectory, 'config'), lines.join('\n'));
  await symlink(resolve(configDirectory, 'accounts'), join(workingDirectory, 'accounts'));
}

/** Runs one baresip process for the duration of `operation`. */
export async function runWithBaresip<Result>(
  options: BaresipOptions,
  operation: (control: BaresipControl) => Promise<Result>,
): Promise<Result> {
  const { workingDirectory, maxLifetimeSec, signal } = options;
  const port = await findFreePort();
  await writeConfig(options, port);
  const child = spawn('baresip', ['-f', workingDirectory, '-t', String(maxLifetimeSec)], {
    cwd: workingDirectory,
    stdio: ['ignore', 'pipe', 'ignore'],
    signal,
  });
  const exit = new Promise((resolveExit) => child.once('close', resolveExit));
  try {
    await new Promise((resolveReady, reject) => {
      child.on('error', reject);
      child.once('close', (code) => reject(new Error(`baresip exited at start with code ${code}`)));
      createInterface(child.stdout).on('line', (line) => {
        if (line.includes('baresip is ready')) resolveReady(undefined);
        // Another process took `port`; connecting would control that process.
        if (line.includes('ctrl_tcp: failed')) reject(new Error(`port ${port} is in use`));
      });
    });
    const socket = connect({ host: '127.0.0.1', port, signal });
    return await operation({
      messages: readMessages(socket),
      sendCommand(command, params) {
        const json = JSON.stringify({ command, params });
        socket.write(`${Buffer.byteLength(json)}:${json},`);
      },
    });
  } finally {
    // The first SIGTERM hangs up; a second one would exit without doing so.
    if (!child.killed) child.kill();
    const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exit;
    clearTimeout(killTimer);
  }
}
