import type { WatchConnectivity } from './adapters';

const EVENTS = ['online', 'offline'];

// NetInfo ignores these events in browsers that have navigator.connection.
export const watchConnectivity: WatchConnectivity = (onChange) => {
  const tell = (): void => onChange(navigator.onLine);
  for (const event of EVENTS) window.addEventListener(event, tell);
  tell();
  return () => EVENTS.forEach((event) => window.removeEventListener(event, tell));
};
