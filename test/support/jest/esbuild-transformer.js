const esbuild = require("esbuild");

/** Much faster than Babel on `effect`. It does not hoist `jest.mock` calls. */
module.exports = {
  process(source, filePath) {
    const { code, map } = esbuild.transformSync(source, {
      sourcefile: filePath,
      loader: "default",
      format: "cjs",
      jsx: "automatic",
      target: "node20",
      sourcemap: filePath.includes("node_modules") ? false : "both",
    });
    return { code, map: map === "" ? null : map };
  },
};
