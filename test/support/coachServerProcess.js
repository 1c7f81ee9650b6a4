import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const ENTRY_PATH = fileURLToPath(new URL('../../server/index.js', import.meta.url));
const LISTENING_RECORD = /Server listening at (?<url>http:\/\/[^"]+)/;

function waitForListeningUrl(stdout) {
  return new Promise((resolve) => {
    // The listener stays attached so that later log records never fill the pipe.
    createInterface({ input: stdout }).on('line', (line) => {
      const match = LISTENING_RECORD.exec(line);
      if (match) resolve(match.groups.url);
    });
  });
}

/**
 * Starts the coach server as a child process on a free loopback port. Rejects with the process's
 * stderr if it exits before listening.
 * @param {Record<string, string>} environment The child's whole environment; nothing is inherited.
 * @returns {Promise<{url: string, pid: number, stop: () => Promise<number|null>}>} `url` has no
 *   path. `stop` sends SIGTERM and resolves to the exit code.
 */
export async function startCoachServerProcess(environment) {
  const child = spawn(process.execPath, [ENTRY_PATH], {
    env: { PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const stderr = text(child.stderr);
  const exitCode = once(child, 'close').then(([code]) => code);

  const url = await Promise.race([waitForListeningUrl(child.stdout), exitCode.then(() => null)]);
  if (url === null) {
    throw new Error(`Coach server exited with code ${await exitCode}: ${await stderr}`);
  }

  return {
    url,
    pid: child.pid,
    stop() {
      if (!child.killed) child.kill('SIGTERM');
      return exitCode;
    },
  };
}
