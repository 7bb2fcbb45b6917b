const { cpSync } = require('node:fs');
const path = require('node:path');

// Left to itself, tesseract.js fetches these from a CDN. Expo serves public/ from our own origin.
const FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

for (const file of FILES) cpSync(require.resolve(file), path.join(__dirname, '../public/ocr', path.basename(file)));
