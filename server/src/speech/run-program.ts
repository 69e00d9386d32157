import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

const TIMEOUT_MS = 60_000;
const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

const executeFile = promisify(execFile);

/** Runs `program` without a shell, writes `input` to its stdin and returns its stdout. */
export async function runProgram(
  program: string,
  args: readonly string[],
  input: string | Buffer,
): Promise<Buffer> {
  const execution = executeFile(program, args, {
    encoding: 'buffer',
    timeout: TIMEOUT_MS,
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  // A program that exits early causes EPIPE; its exit status reports the failure.
  execution.child.stdin?.on('error', () => {}).end(input);
  const {stdout} = await execution;
  return stdout;
}
