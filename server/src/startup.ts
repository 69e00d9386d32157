/** A failure that the operator can fix from its message alone. */
export class StartupError extends Error {}

/** Runs an entry point, printing a StartupError without a stack trace. */
export async function runEntryPoint(start: () => Promise<void>): Promise<void> {
  try {
    await start();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

/** Runs `shutDown` on the first SIGINT or SIGTERM, then exits. */
export function registerShutdown(shutDown: () => Promise<void>): void {
  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      shutdown ??= shutDown().then(() => process.exit(0));
    });
  }
}
