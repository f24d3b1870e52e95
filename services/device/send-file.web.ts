import type { SendFile } from './upload-adapters';

export const sendFile: SendFile = async ({ uri, url, headers, signal, onProgress }) => {
  const blob = await (await fetch(uri)).blob();
  signal.throwIfAborted();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded }) => onProgress(loaded / blob.size);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error('The upload was cut'));
    signal.addEventListener('abort', () => request.abort());
    request.send(blob);
  });
};
