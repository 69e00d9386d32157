import {ApiError} from '../../http/errors.ts';
import {createRouter} from '../../http/router.ts';
import {hashAudioText} from './audio-text.ts';
import {parseByteRange} from './byte-range.ts';
import {getAudioRoute} from './routes.ts';
import {audioTextResolvers} from './text-resolvers.ts';

export const audioRouter = createRouter();

audioRouter.openapi(getAudioRoute, async context => {
  const {dependencies, userContext} = context.var;
  const {kind, contentId} = context.req.valid('param');
  const {revision} = context.req.valid('query');

  const texts = await audioTextResolvers[kind](
    dependencies,
    userContext,
    contentId,
  );
  const text = texts.find(candidate => hashAudioText(candidate) === revision);
  if (!text) {
    throw new ApiError(
      'not_found',
      `No text of ${kind} ${contentId} has the requested revision.`,
    );
  }

  const clip = new Uint8Array(
    await dependencies.audioStore.getClip(userContext.user.id, text),
  );
  const range = parseByteRange(context.req.header('Range') ?? '', clip.length);
  const body = range ? clip.subarray(range.start, range.end + 1) : clip;
  if (range) {
    context.header(
      'Content-Range',
      `bytes ${range.start}-${range.end}/${clip.length}`,
    );
  }
  return context.body(body, range ? 206 : 200, {
    'Accept-Ranges': 'bytes',
    'Content-Length': String(body.length),
    'Content-Type': 'audio/mpeg',
  });
});
