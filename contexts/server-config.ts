import { useQuery } from '@tanstack/react-query';
import { fetchConfig } from '@/services/api/client';
import type { ServerConfig } from '@/services/contract/account';
import type { Loaded } from '@/services/contract/views';
import { keepOnDisk } from './cache/disk-cache';
import { createQueryClient, loadedOf } from './cache/queries';

/** For what belongs to no user. */
const publicQueries = createQueryClient();

export async function restoreServerConfig(): Promise<void> {
  publicQueries.mount();
  await keepOnDisk(publicQueries, 'public:1:');
}

export function useServerConfig(): Loaded<ServerConfig> {
  return loadedOf(
    useQuery({ queryKey: ['config'], queryFn: fetchConfig, staleTime: 60_000, meta: { keep: true } }, publicQueries),
  );
}
