import {runContentCommand} from './editor/content-command.ts';

// npm runs scripts in the package directory and keeps the caller's in INIT_CWD.
const workingDirectory = process.env.INIT_CWD ?? process.cwd();

try {
  console.log(runContentCommand(process.argv.slice(2), workingDirectory));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
