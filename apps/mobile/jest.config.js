// The real adapters for the phone's native modules, each tested as iOS and as Android.
module.exports = {
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.device.test.{ts,tsx}'],
    // These are published as ES modules or TypeScript, which Jest can't run as they are.
    transformIgnorePatterns: [
      '/node_modules/(?!((jest-)?react-native|@react-native|@?expo|@exodus|@stripe|p-limit|yocto-queue|uuid))',
    ],
  })),
};
