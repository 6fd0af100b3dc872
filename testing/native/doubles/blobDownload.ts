import {Buffer} from 'node:buffer';
import {URL} from 'node:url';
import type Library from 'react-native-blob-util';
import type {
  FetchBlobResponse,
  ReactNativeBlobUtilConfig,
} from 'react-native-blob-util';
import {device, isAndroid} from '../device';
import * as disk from '../disk';
import {type Head, send} from '../network';

type Fetch = typeof Library.fetch;

/** Android hands header names over as the server wrote them. */
const spelled = ({headers}: Head) =>
  Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [
      isAndroid ? name : name.replace(/\b\w/g, first => first.toUpperCase()),
      value,
    ]),
  );

/**
 * Writes the body of any status to the file, never times out, and leaves a
 * partial file behind. On iOS a full disk is no error.
 */
export const download =
  ({path = '', followRedirect = true}: ReactNativeBlobUtilConfig): Fetch =>
  (method, firstUrl, headers) => {
    let onProgress = (_written: number, _total: number): void => {};
    let cancel = (): void => {};

    const task = new Promise<FetchBlobResponse>((resolve, reject) => {
      const get = (url: string): void => {
        let head: Head;
        const fail = (message: string): void => {
          abort();
          reject(new Error(message));
        };
        cancel = () => fail('canceled');
        const abort = send(
          {url, method, headers},
          {
            head(arrived) {
              head = arrived;
              device.onDownload();
              disk.makeFolderFor(path);
              disk.write(path, Buffer.alloc(0));
            },
            data(chunk) {
              if (!disk.append(path, chunk) && isAndroid) {
                return fail('Download interrupted.');
              }
              const total = Number(head.headers['content-length'] ?? -1);
              onProgress(total < 0 ? 0 : disk.read(path).length, total);
            },
            end(error) {
              if (error) {
                fail(error);
              } else if (followRedirect && head.headers.location) {
                get(new URL(head.headers.location, url).href);
              } else {
                const info = () => ({...head, headers: spelled(head)});
                resolve({info} as FetchBlobResponse);
              }
            },
          },
        );
      };
      get(firstUrl);
    });

    return Object.assign(task, {
      progress: (listener: typeof onProgress) => (onProgress = listener),
      cancel: () => cancel(),
    }) as unknown as ReturnType<Fetch>;
  };
