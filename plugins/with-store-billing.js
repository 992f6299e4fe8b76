const { withPodfile, withSettingsGradle } = require("expo/config-plugins")

const FOLDER = "../modules/optional"

function edit(anchor, replacement) {
  return (mod) => {
    const { contents } = mod.modResults
    if (contents.includes(FOLDER)) return mod
    if (!contents.includes(anchor))
      throw new Error(`Cannot link billing: "${anchor}" was not found`)
    mod.modResults.contents = contents.replace(anchor, replacement)
    return mod
  }
}

const inPodfile = edit(
  "use_expo_modules!",
  `use_expo_modules!(searchPaths: [File.expand_path('${FOLDER}', __dir__)])`,
)
const inGradle = edit(
  "expoAutolinking.useExpoModules()",
  `expoAutolinking.searchPaths = [new File(rootDir, '${FOLDER}').canonicalPath]\n$&`,
)

/** Autolinking does not look inside modules/optional unless it is told to. */
module.exports = (config) => withSettingsGradle(withPodfile(config, inPodfile), inGradle)
