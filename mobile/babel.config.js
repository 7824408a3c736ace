module.exports = (api) => {
  api.cache(true);
  // The preset adds the worklets plugin, which reanimated and the sheet gesture need.
  return { presets: ['babel-preset-expo'] };
};
