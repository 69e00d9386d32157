import {existsSync} from 'node:fs';
import {setTimeout as delay} from 'node:timers/promises';
import {execa} from 'execa';
import getPort from 'get-port';

const POLL_INTERVAL_MS = 100;

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

async function requireFreePort(
  variableName: string,
  defaultPort: number,
): Promise<number> {
  const port = Number(process.env[variableName] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    exitWithError(`${variableName} must be an integer from 1 to 65535.`);
  }
  if ((await getPort({port})) !== port) {
    exitWithError(
      `Port ${port} is in use. Stop the process that uses it, or set ${variableName}.`,
    );
  }
  return port;
}

async function waitUntilReady(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await delay(POLL_INTERVAL_MS);
  }
}

if (!existsSync('server/node_modules')) {
  exitWithError(
    "The server's packages are missing. Run: npm ci --prefix server",
  );
}

const serverPort = await requireFreePort('PORT', 3000);
const metroPort = await requireFreePort('RCT_METRO_PORT', 8081);
const previewPort = await requireFreePort('PREVIEW_PORT', 5173);
const serverUrl = `http://127.0.0.1:${serverPort}`;
const metroUrl = `http://localhost:${metroPort}`;
const previewUrl = `http://localhost:${previewPort}`;

const abortController = new AbortController();
const subprocesses: Promise<unknown>[] = [];

async function stopProcesses(exitCode: number): Promise<void> {
  if (!abortController.signal.aborted) {
    abortController.abort();
    await Promise.all(subprocesses);
    process.exit(exitCode);
  }
}

/** When any process exits, the others are stopped. */
function startProcess(command: string, args: string[], cwd = '.'): void {
  const subprocess = execa(command, args, {
    cwd,
    env: {VITE_API_URL: serverUrl},
    preferLocal: true,
    stdio: ['pipe', 'inherit', 'inherit'],
    cancelSignal: abortController.signal,
    reject: false,
  });
  subprocesses.push(subprocess);
  void subprocess.then(({exitCode}) => stopProcesses(exitCode ?? 1));
}

process.on('SIGINT', () => void stopProcesses(0));
process.on('SIGTERM', () => void stopProcesses(0));

// The server starts alone, so that a database error is the only output.
startProcess('node', ['--import=tsx', 'dev/main.ts'], 'server');
await waitUntilReady(`${serverUrl}/health`);

startProcess('react-native', [
  'start',
  '--no-interactive',
  `--port=${metroPort}`,
]);
startProcess('vite', [
  'dev/preview',
  '--logLevel=warn',
  '--clearScreen=false',
  `--port=${previewPort}`,
]);
await waitUntilReady(`${metroUrl}/status`);
await waitUntilReady(previewUrl);

console.log(`
Octavo is running. Sign-in codes appear here. Ctrl-C stops everything.

  Preview  ${previewUrl}
  Server   ${serverUrl}
  Metro    ${metroUrl} (for npm run ios and npm run android)
`);
