/** zip.js can import() a codec by its address. We never ask it to, and Hermes cannot parse that. */
const withoutZipCodecImport = ({ template }) => ({
  visitor: {
    Import(path, { filename }) {
      const computed = path.parent.arguments[0].type !== "StringLiteral"
      if (!computed || !filename?.includes("@zip.js")) return
      path.parentPath.replaceWith(template.expression.ast`Promise.reject(new Error("No codec"))`)
    },
  },
})

module.exports = {
  presets: ["babel-preset-expo"],
  plugins: [withoutZipCodecImport],
  // Jest has no bundler to load import() for it.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
}
