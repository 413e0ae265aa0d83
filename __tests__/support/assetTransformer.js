/** Makes an asset import evaluate to the file's bytes, which Skia's `loadData` accepts. */
module.exports = {
  process(_source, filePath) {
    const readExpression = `require('node:fs').readFileSync(${JSON.stringify(filePath)})`;
    return {code: `module.exports = new Uint8Array(${readExpression});`};
  },
};
