/** Makes an imported file evaluate to its own path, where Metro gives an asset handle. */
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
