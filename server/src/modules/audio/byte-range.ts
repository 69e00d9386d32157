import {parse} from 'range-parser';
import {ApiError} from '../../http/errors.ts';

/** range-parser's code for a well-formed range that starts past the end. */
const UNSATISFIABLE_CODE = 2;

/**
 * Returns the inclusive range that a Range header names. Returns undefined,
 * meaning the whole file, for a malformed header or several ranges.
 */
export function parseByteRange(
  header: string,
  byteCount: number,
): {start: number; end: number} | undefined {
  const {code, type, ranges} = parse(byteCount, header);
  if (type !== 'bytes' || ranges.length > 1) {
    return undefined;
  }
  if (code === UNSATISFIABLE_CODE && ranges.length === 0) {
    throw new ApiError(
      'range_not_satisfiable',
      `The Range header is outside the ${byteCount} bytes of the file.`,
      {
        headers: {'Content-Range': `bytes */${byteCount}`},
      },
    );
  }
  return ranges[0];
}
