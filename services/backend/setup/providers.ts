import { readFileSync } from 'node:fs';
import type { StandIn } from '../../contract/choices';
import type { Api } from '../core/http/api';
import type { PlayStore, VerifyPurchase } from '../providers/store';
import { type Settings, StartError } from '../core/settings';
import type { Identify } from '../providers/google-identity';
import { openAiChat, type StreamChat } from '../providers/openai-chat';
import { createOpenAi } from '../providers/openai-client';
import { type GenerateImage, openAiImages } from '../providers/openai-images';

export interface Providers {
  identify: Identify;
  streamChat: StreamChat;
  generateImage: GenerateImage;
  modelProvider: string | null;
  play?: PlayStore;
  verifyAppStore?: VerifyPurchase;
  standIns: Record<StandIn, boolean>;
  addDemoRoutes?(api: Api): void;
}

export type OnClose = (close: () => Promise<void>) => void;

function readSettingFile(name: keyof Settings, path: string): Buffer {
  try {
    return readFileSync(path);
  } catch {
    throw new StartError(`${name}: can't read ${path}`);
  }
}

// Libraries and stand-ins load only when they are used, which saves start-up time and memory.

async function chooseIdentity({ GOOGLE_WEB_CLIENT_ID, GOOGLE_OTHER_CLIENT_IDS }: Settings): Promise<Identify> {
  if (!GOOGLE_WEB_CLIENT_ID) return (await import('../stand-ins/identity')).demoIdentity;
  return (await import('../providers/google-identity')).googleIdentity([
    GOOGLE_WEB_CLIENT_ID,
    ...GOOGLE_OTHER_CLIENT_IDS,
  ]);
}

async function chooseModel(
  settings: Settings,
  onClose: OnClose,
): Promise<Pick<Providers, 'streamChat' | 'generateImage' | 'modelProvider'>> {
  let url = settings.OPENAI_BASE_URL;
  let modelProvider: string | null = settings.MODEL_PROVIDER_NAME ?? (url ? new URL(url).hostname : 'OpenAI');
  if (!url && !settings.OPENAI_API_KEY) {
    const standIn = await (await import('../stand-ins/model')).startModelStandIn();
    onClose(standIn.close);
    url = standIn.url;
    modelProvider = null;
  }
  const client = createOpenAi(url, settings.OPENAI_API_KEY);
  return { streamChat: openAiChat(client, settings), generateImage: openAiImages(client, settings), modelProvider };
}

async function chooseStores(
  settings: Settings,
  onClose: OnClose,
): Promise<Pick<Providers, 'play' | 'verifyAppStore' | 'addDemoRoutes'>> {
  const { GOOGLE_PLAY_PACKAGE: packageName, GOOGLE_PLAY_KEY_FILE: keyFile } = settings;
  const { APP_STORE_BUNDLE_ID: bundleId, APP_STORE_APP_ID: appId, APP_STORE_ROOT_CERTIFICATES: roots } = settings;
  if (!settings.production && !packageName && !bundleId) {
    return (await import('../stand-ins/demo-store')).openDemoStore(settings, onClose);
  }
  const stores: Pick<Providers, 'play' | 'verifyAppStore'> = {};
  if (packageName && keyFile) {
    readSettingFile('GOOGLE_PLAY_KEY_FILE', keyFile);
    stores.play = (await import('../providers/google-play')).googlePlay({ packageName, keyFile });
  }
  if (bundleId && appId && roots) {
    const rootCertificates = roots.map((path) => readSettingFile('APP_STORE_ROOT_CERTIFICATES', path));
    stores.verifyAppStore = (await import('../providers/app-store')).appStore({
      bundleId,
      appId,
      rootCertificates,
      onlineChecks: true,
    });
  }
  return stores;
}

/** Production never gets a stand-in: its settings were refused unless they name the real sign-in and model. */
export async function chooseProviders(settings: Settings, onClose: OnClose): Promise<Providers> {
  const model = await chooseModel(settings, onClose);
  const stores = await chooseStores(settings, onClose);
  const standIns = {
    signIn: !settings.GOOGLE_WEB_CLIENT_ID,
    model: !model.modelProvider,
    store: 'addDemoRoutes' in stores,
  };
  return { identify: await chooseIdentity(settings), ...model, ...stores, standIns };
}
