import type { StandIn } from '../../contract/choices';
import type { Identify } from '../core/identity';
import type { Settings } from '../core/settings';
import type { AppleIdentity } from '../providers/apple-identity';
import { chooseModel, type ModelProviders } from './model';
import type { OnClose } from './on-close';
import { chooseApple, chooseIdentity } from './sign-in';
import { chooseStores, type StoreProviders } from './stores';
import { chooseVideo, type VideoChoice } from './video';

export interface Providers extends ModelProviders, Pick<VideoChoice, 'replicate'>, StoreProviders {
  identify: Identify;
  apple?: AppleIdentity;
  standIns: Record<StandIn, boolean>;
}

/**
 * The one list of providers. Production never gets a stand-in: its settings were refused unless they name the real
 * sign-in and model. Libraries and stand-ins load only when they are used, which saves start-up time and memory.
 */
export async function chooseProviders(settings: Settings, onClose: OnClose): Promise<Providers> {
  const model = await chooseModel(settings, onClose);
  const stores = await chooseStores(settings, onClose);
  const { replicate, isStandIn } = await chooseVideo(settings, onClose);
  const standIns = {
    signIn: !settings.GOOGLE_WEB_CLIENT_ID,
    model: !model.modelProvider,
    video: isStandIn,
    store: 'addDemoRoutes' in stores,
  };
  return {
    identify: await chooseIdentity(settings),
    apple: await chooseApple(settings),
    ...model,
    ...stores,
    replicate,
    standIns,
  };
}
