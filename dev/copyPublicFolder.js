require('../scripts/copyOcrFiles');
const { cpSync } = require('node:fs');

// Expo serves only a public folder inside the project, and this workspace is a project of its own.
cpSync(`${__dirname}/../public`, `${__dirname}/public`, { recursive: true });
