import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** Resolves stdout. On a non-zero exit code, rejects with both output streams. */
export async function runCommand(executablePath, args) {
  try {
    const { stdout } = await promisify(execFile)(executablePath, args);
    return stdout;
  } catch (error) {
    throw new Error(`${error.message}${error.stdout}`);
  }
}

export async function withTemporaryDirectory(callback) {
  const directory = await mkdtemp(join(tmpdir(), 'papertell-'));
  try {
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
