import path from 'node:path';
import { generateSW } from 'workbox-build';

/** Keeps the whole app on the device, so that it opens with no connection. */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The app keeps the one language that it uses.
    globIgnores: ['metadata.json', 'strings/*'],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: 'index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    runtimeCaching: [
      {
        // The catalogue's pictures. A guest's own photo is fetched with a token, and is not kept.
        urlPattern: ({ request, url }) =>
          request.destination === 'image' && url.pathname.startsWith('/photos/'),
        handler: 'CacheFirst',
        options: { cacheName: 'pictures', expiration: { maxEntries: 500 } },
      },
    ],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
