import type { Api } from '../core/http/api';
import type { Settings } from '../core/settings';
import type { Stores } from '../providers/store';
import type { OnClose } from './on-close';
import { readSettingFile } from './setting-file';

export interface StoreProviders extends Stores {
  addDemoRoutes?(api: Api): void;
}

async function openDemoStore(settings: Settings, onClose: OnClose): Promise<StoreProviders> {
  const { googlePlay } = await import('../providers/google-play');
  const { STAND_IN_PACKAGE: packageName, startPlayStandIn } = await import('../stand-ins/play');
  const { checkoutRoutes } = await import('../stand-ins/demo-store');
  if (settings.DEMO_PLAY_URL) return { play: googlePlay({ packageName, standInUrl: settings.DEMO_PLAY_URL }) };
  const standIn = await startPlayStandIn();
  onClose(standIn.close);
  return {
    play: googlePlay({ packageName, standInUrl: standIn.url }),
    addDemoRoutes: (api) => checkoutRoutes(api, standIn, settings),
  };
}

export async function chooseStores(settings: Settings, onClose: OnClose): Promise<StoreProviders> {
  const { GOOGLE_PLAY_PACKAGE: packageName, GOOGLE_PLAY_KEY_FILE: keyFile } = settings;
  const { APP_STORE_BUNDLE_ID: bundleId, APP_STORE_APP_ID: appId, APP_STORE_ROOT_CERTIFICATES: roots } = settings;
  if (!settings.production && !packageName && !bundleId) return openDemoStore(settings, onClose);
  const stores: Stores = {};
  if (packageName && keyFile) {
    readSettingFile('GOOGLE_PLAY_KEY_FILE', keyFile);
    stores.play = (await import('../providers/google-play')).googlePlay({ packageName, keyFile });
  }
  if (bundleId && appId && roots) {
    const rootCertificates = roots.map((path) => readSettingFile('APP_STORE_ROOT_CERTIFICATES', path));
    stores.appStore = (await import('../providers/app-store')).appStore({
      bundleId,
      appId,
      rootCertificates,
      onlineChecks: true,
    });
  }
  return stores;
}
