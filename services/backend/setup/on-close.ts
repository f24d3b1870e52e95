/** Registers something to close when the server stops. */
export type OnClose = (close: () => Promise<void>) => void;
