import { UPLOAD_ROUTES } from '../../../contract/uploads';
import { UPLOAD_MAX_BYTES, UPLOADS_PER_HOUR } from '../../../contract/uploads.values';
import type { Core } from '..';
import type { Feature } from '../feature';
import { readBytes } from '../http/read-bytes';
import { type Quota, takeQuota } from '../quotas';
import { asUser } from '../user-lock';
import { tooLarge } from './judge';
import { uploads as table } from './tables';

const MAX_BYTES = Math.max(...Object.values(UPLOAD_MAX_BYTES));
const HOURLY: Quota = {
  name: 'uploads',
  limit: UPLOADS_PER_HOUR,
  seconds: 3600,
  refusal: { code: 'too_fast', rule: `At most ${UPLOADS_PER_HOUR} uploads an hour.` },
};

/** The routes by which files come in, and go out to a player. */
export function uploadsFeature({ db, media, uploads }: Core): Feature {
  return {
    routes(api) {
      api.on(UPLOAD_ROUTES.upload, async ({ user, params: { id }, request }) => {
        // A refused file counts too, since judging it is the costly part. A repeat does not.
        await asUser(db, user.id, async (tx, locked) => {
          if (!(await uploads.find(tx, user.id, id))) await takeQuota(tx, HOURLY, locked);
        });
        const bytes = await readBytes(request, MAX_BYTES, tooLarge('A file', MAX_BYTES));
        return { id, kind: (await uploads.put(user.id, id, bytes)).kind };
      });

      api.on(UPLOAD_ROUTES.linkedFile, async ({ params, request }) =>
        media.respond(await media.links.verify(params.token), request),
      );
    },
    chores: [{ name: 'remove old uploads', pass: () => uploads.sweep() }],
    purge: [{ table, step: (tx, userId) => uploads.purge(tx, userId) }],
  };
}
