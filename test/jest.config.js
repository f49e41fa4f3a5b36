const path = require("node:path");

const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@tamagui",
  "lucide-react-native",
  "@shopify/flash-list",
];

function projectFor(platform) {
  const { watchPlugins: _onlyAtTopLevel, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babel = {
    presets: ["babel-preset-expo"],
    // Metro turns import() into a plain require on phones; this does the same for Jest.
    plugins: ["@babel/plugin-transform-dynamic-import"],
    caller: { name: "metro", bundler: "jest", platform },
  };
  return {
    ...preset,
    rootDir: path.join(__dirname, ".."),
    roots: ["<rootDir>/test/native"],
    testMatch: ["**/*.test.ts?(x)"],
    moduleFileExtensions: [...preset.moduleFileExtensions, "mjs", "cjs"],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: { "\\.m?[jt]sx?$": ["babel-jest", babel], ...preset.transform },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
    setupFilesAfterEnv: ["<rootDir>/test/native/support/setup.ts"],
  };
}

module.exports = {
  projects: ["ios", "android"].map(projectFor),
  // The first test of a cold run also compiles the app.
  testTimeout: 240_000,
};
