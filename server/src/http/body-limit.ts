import {bodyLimit} from 'hono/body-limit';
import {createMiddleware} from 'hono/factory';
import {ApiError} from './errors.ts';

const MAX_BODY_BYTES = 64 * 1024;

const measureBody = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError: () => {
    throw new ApiError(
      'payload_too_large',
      `The request body exceeds ${MAX_BODY_BYTES} bytes.`,
    );
  },
});

export const limitBodySize = createMiddleware((context, next) => {
  // bodyLimit converts the body to a web stream, which is slow. Node already
  // holds a body to its Content-Length.
  const contentLength = Number(
    context.req.header('Content-Length') ?? Infinity,
  );
  return contentLength <= MAX_BODY_BYTES ? next() : measureBody(context, next);
});
