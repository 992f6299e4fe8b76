module.exports = {
  presets: ["babel-preset-expo"],
  // Jest has no bundler to load import() for it.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
}
