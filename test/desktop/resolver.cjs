/** Prefers a package's `react-native` entry point to its `main`, as Metro does. */
function preferNativeEntry(packageJson) {
  const entry = packageJson['react-native'];
  return typeof entry === 'string' ? { ...packageJson, main: entry } : packageJson;
}

module.exports = (request, options) =>
  options.defaultResolver(request, { ...options, packageFilter: preferNativeEntry });
