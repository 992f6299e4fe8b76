const transformed = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@gorhom",
  "@shopify/flash-list",
  "standard-navigation",
  "mobx",
  "reanimated-color-picker",
  "@zip.js",
]

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: "<rootDir>/test/support/environment.js",
  testMatch: ["<rootDir>/test/**/*.test.js"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
  moduleNameMapper: {
    // The source that Metro gives a phone.
    "^@gorhom/bottom-sheet$": "<rootDir>/node_modules/@gorhom/bottom-sheet/src",
    // The package offers this file to import only, and Jest requires.
    "^@zip.js/(.*)$": "<rootDir>/node_modules/@zip.js/$1",
    "^(app|assets|test)/(.*)$": "<rootDir>/$1/$2",
  },
  modulePathIgnorePatterns: ["<rootDir>/build/", "<rootDir>/dist/"],
  transformIgnorePatterns: [`/node_modules/(?!(${transformed.join("|")}))`],
})

module.exports = { projects: [project("ios"), project("android")], testTimeout: 60_000 }
