// The libraries' licence notices, for the credits screen. Every bundling writes them afresh from the lock file.
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { packages } = require('../../package-lock.json');

const ROOT = path.join(__dirname, '../..');
// Metro compiles a .json file into the code. This one ships beside it, as an asset.
const OUTFILE = path.join(__dirname, '../generated/notices.txt');

// Libraries depend on these only to build or test. The `phones` stage fails if one of them reaches a bundle.
const BUILD_TOOLS = [
  /^@expo\/(cli|config.*|env|fingerprint|image-utils|local-build.*|metro|metro-config|plist|prebuild-config)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(@babel\/(plugin|preset)|babel)-|jest/,
  /^(commander|expo-modules-autolinking|glob|metro-source-map|yargs)$/,
];
// The build copies code from these: Expo's module loader, and the service worker.
const COPIED_FROM = [
  '@expo/cli',
  'workbox-core',
  'workbox-precaching',
  'workbox-routing',
  'workbox-strategies',
];

const LICENCE_FILE = /^(licen[sc]e|copying|notice)(-mit)?(\.md|\.txt)?$/i;
const COPYRIGHT_LINE = /^[ \t]*(Copyright|COPYRIGHT) (\([cC]\)|©|\d{4}).*$/gm;
const TITLE_LINE = /^[# (]*(The )?(MIT|ISC) Licen[sc]e.*$/gim;

const unique = (items) => [...new Set(items)].sort();

/** Where Node finds `name` from `folder`. */
function locate(name, folder) {
  const nested = path.posix.join(folder, 'node_modules', name);
  return nested in packages || folder === '.' ? nested : locate(name, path.posix.dirname(folder));
}

function shippedFolders() {
  const folders = new Set(['mobile', 'core']);
  for (const folder of folders) {
    for (const name of Object.keys(packages[folder].dependencies ?? {})) {
      if (!BUILD_TOOLS.some((tool) => tool.test(name))) folders.add(locate(name, folder));
    }
  }
  const libraries = [...folders].filter(
    (folder) => folder.includes('node_modules/') && !packages[folder].link,
  );
  return [...libraries, ...COPIED_FROM.map((name) => locate(name, 'node_modules/expo'))];
}

const unwrap = (text) =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');

function noticeOf(folder) {
  const read = (file) => readFileSync(path.join(ROOT, folder, file), 'utf8');
  const { name, license, author } = JSON.parse(read('package.json'));
  const files = readdirSync(path.join(ROOT, folder)).filter((file) => LICENCE_FILE.test(file));
  const text = files.map(read).join('\n\n');
  const maker = (typeof author === 'string' ? author : author?.name)?.replace(/\s*[<(].*/, '');
  return {
    name,
    licence: license?.type ?? license ?? 'their own terms',
    copyright: text.match(COPYRIGHT_LINE)?.map(unwrap).join('\n') ?? (maker ? `By ${maker}` : ''),
    terms: unwrap(text.replace(COPYRIGHT_LINE, '').replace(TITLE_LINE, '')),
  };
}

function largestGroupsFirst(items, keyOf) {
  const groups = {};
  for (const item of items) (groups[keyOf(item)] ??= []).push(item);
  return Object.values(groups).sort((a, b) => b.length - a.length);
}

const wordingOf = ({ licence, terms }) => `${licence} ${terms.toLowerCase().replace(/\W/g, '')}`;

/** Most libraries share their terms word for word, so each text is given once, under all of its holders. */
function gatherNotices() {
  const found = largestGroupsFirst(shippedFolders().map(noticeOf), wordingOf).flat();
  // For a package that names its licence and has no file for it.
  const usualTerms = (licence) => found.find((each) => each.terms && each.licence === licence)?.terms ?? '';
  const notices = found.map((notice) => ({ ...notice, terms: notice.terms || usualTerms(notice.licence) }));
  return largestGroupsFirst(notices, wordingOf).map((sameTerms) => ({
    licence: sameTerms[0].licence,
    holders: largestGroupsFirst(sameTerms, ({ copyright }) => copyright).map((sameHolder) => ({
      libraries: unique(sameHolder.map(({ name }) => name)),
      copyright: sameHolder[0].copyright,
    })),
    terms: sameTerms[0].terms,
  }));
}

function writeNotices() {
  mkdirSync(path.dirname(OUTFILE), { recursive: true });
  writeFileSync(OUTFILE, JSON.stringify(gatherNotices()));
}

module.exports = { gatherNotices, writeNotices };
