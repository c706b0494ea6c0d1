const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/$1',
  '^@study/(.*)$': '<rootDir>/supabase/functions/_shared/study/$1',
};
const shared = { moduleNameMapper, modulePathIgnorePatterns: ['<rootDir>/.local'] };

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{components,lib,tests}/**/*.test.tsx'],
  setupFiles: ['<rootDir>/tests/support/phone-setup.ts'],
});

module.exports = {
  // The first phone test also pays for compiling React Native.
  testTimeout: 240_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testMatch: ['<rootDir>/{lib,store,tests/unit,supabase/functions/_shared/study}/**/*.test.ts'],
    },
    { ...shared, displayName: 'server', testMatch: ['<rootDir>/tests/server/**/*.test.ts'] },
    phone('ios'),
    phone('android'),
  ],
};
