const { generateSW } = require('workbox-build');

void generateSW({
  globDirectory: 'dist',
  swDest: 'dist/serviceWorker.js',
  globPatterns: ['**/*.{html,js,wasm,ttf,png,ico}', 'manifest.json'],
  // Scanning and the stations are many megabytes, so they are kept only once they have been used.
  globIgnores: ['ocr/**'],
  runtimeCaching: [
    { urlPattern: /\/ocr\//, handler: 'StaleWhileRevalidate' },
    {
      urlPattern: /\.stations$/,
      handler: 'CacheFirst',
      options: { cacheName: 'stations', expiration: { maxEntries: 1 } },
    },
  ],
  navigateFallback: '/index.html',
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  sourcemap: false,
}).then(({ count }) => console.log(`The service worker keeps ${count} files for use with no network.`));
