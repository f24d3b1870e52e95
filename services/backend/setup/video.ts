import type { Settings } from '../core/settings';
import { ReplicateVideos } from '../providers/replicate';
import type { OnClose } from './on-close';

export interface VideoChoice {
  replicate?: ReplicateVideos;
  isStandIn: boolean;
}

/** Production without Replicate has no provider, which switches videos off. */
export async function chooseVideo(settings: Settings, onClose: OnClose): Promise<VideoChoice> {
  const { REPLICATE_API_TOKEN, REPLICATE_BASE_URL, production } = settings;
  if (REPLICATE_API_TOKEN || REPLICATE_BASE_URL) {
    return { replicate: new ReplicateVideos(settings, REPLICATE_BASE_URL), isStandIn: false };
  }
  if (production) return { isStandIn: false };
  const standIn = await (await import('../stand-ins/replicate')).startReplicateStandIn();
  onClose(standIn.close);
  return { replicate: new ReplicateVideos(settings, standIn.url), isStandIn: true };
}
