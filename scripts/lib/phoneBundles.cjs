// Where `npm run build -- phones` leaves the release bundles for the tests and the benchmark.
const { execFileSync } = require('node:child_process');
const { readdirSync, statSync } = require('node:fs');
const path = require('node:path');

const HERMESC = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };

exports.PHONE_API_URL = 'https://diary.example.org';

exports.PHONE_BUNDLES = path.join(__dirname, '../../.cache/phone-bundles');

exports.APP_CONFIG_FILE = path.join(exports.PHONE_BUNDLES, 'app.config.json');

/** Its source map is beside it. */
exports.bundleFile = (platform) => {
  const folder = path.join(exports.PHONE_BUNDLES, '_expo/static/js', platform);
  const name = readdirSync(folder).find((file) => file.endsWith('.js'));
  return path.join(folder, name);
};

/** Compiled with the flags of a Gradle release build, which move the line tables out to a source map. */
exports.androidBytecodeMB = () => {
  const hermesc = require.resolve(`hermes-compiler/hermesc/${HERMESC[process.platform]}`);
  const bytecode = path.join(exports.PHONE_BUNDLES, 'index.android.bundle');
  const flags = ['-w', '-emit-binary', '-O', '-output-source-map'];
  execFileSync(hermesc, [...flags, '-out', bytecode, exports.bundleFile('android')]);
  return statSync(bytecode).size / 1e6;
};
