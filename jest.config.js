const plainNode = {
  testEnvironment: 'node',
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // These ship only as ES modules.
  transformIgnorePatterns: ['/node_modules/(?!(jose|env-paths|ensure-string)/)'],
};

const mobileAlias = { '^@/(.*)$': '<rootDir>/src/$1' };

function phone(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    rootDir: 'mobile',
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
    moduleNameMapper: mobileAlias,
    transformIgnorePatterns: transformIgnorePatterns.map((each) =>
      each.replace('(?!(', '(?!(uuid|ensure-string|@exodus/bytes|'),
    ),
    setupFiles: ['<rootDir>/test/phone/setup.ts'],
  };
}

function release(name) {
  return {
    ...plainNode,
    displayName: name,
    rootDir: 'scripts',
    testMatch: [`<rootDir>/test/${name}.test.ts`],
  };
}

module.exports = {
  testTimeout: 180_000,
  projects: [
    { ...plainNode, displayName: 'core', rootDir: 'core', testMatch: ['<rootDir>/test/**/*.test.ts'] },
    { ...plainNode, displayName: 'server', rootDir: 'server', testMatch: ['<rootDir>/test/**/*.test.ts'] },
    {
      ...plainNode,
      displayName: 'device',
      rootDir: 'mobile',
      testMatch: ['<rootDir>/test/data/**/*.test.ts'],
      moduleNameMapper: mobileAlias,
    },
    phone('ios'),
    phone('android'),
    release('phones'),
    { ...release('bundles'), globalSetup: '<rootDir>/test/bundles/atMidday.cjs' },
    release('packages'),
    release('install'),
  ],
};
