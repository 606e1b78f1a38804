module.exports = (api) => {
  api.cache(true);
  // zustand's middleware reads import.meta, which the web bundle cannot run as it is.
  return { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
};
