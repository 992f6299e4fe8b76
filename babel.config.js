/** zip.js calls import() only for features that we never use, and Hermes cannot parse one call. */
const withoutZipImports = ({ template }) => ({
  visitor: {
    Import(path, { filename }) {
      if (!filename?.includes("@zip.js")) return
      path.parentPath.replaceWith(template.expression.ast`Promise.reject(new Error("Not bundled"))`)
    },
  },
})

module.exports = {
  presets: ["babel-preset-expo"],
  plugins: [withoutZipImports],
  // Jest has no bundler to load import() for it.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
}
