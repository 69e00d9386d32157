export interface SeedLocation {
  /** Relative to the seed directory. */
  file: string;
  /** A key path or line within the file; empty for the file as a whole. */
  entry: string;
}

export interface SeedIssue extends SeedLocation {
  cause: string;
}

export function formatLocation({file, entry}: SeedLocation): string {
  return entry === '' ? file : `${file}: ${entry}`;
}

export class SeedError extends Error {
  override name = 'SeedError';
  readonly issues: readonly SeedIssue[];

  constructor(issues: readonly SeedIssue[]) {
    super(
      issues
        .map(issue => `${formatLocation(issue)}: ${issue.cause}`)
        .join('\n'),
    );
    this.issues = issues;
  }
}
