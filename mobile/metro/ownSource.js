const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const FOLDERS = ['../../core/src', '../src', '../app'].map((folder) => path.join(__dirname, folder));

/** All of the app's own code, as one text. */
exports.readOwnSource = () =>
  FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((file) => /\.tsx?$/.test(file))
      .map((file) => readFileSync(path.join(folder, file), 'utf8')),
  ).join('\n');
