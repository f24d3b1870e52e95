import { File } from 'expo-file-system';
import type { SendFile } from './upload-adapters';

export const sendFile: SendFile = ({ uri, url, headers, signal, onProgress }) =>
  new File(uri).upload(url, {
    httpMethod: 'PUT',
    headers,
    signal,
    // A background session on iOS waits for a network in silence, and the user is watching this upload.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
  });
