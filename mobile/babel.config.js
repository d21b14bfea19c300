const { splitImports } = require('./bundling/direct-imports');

module.exports = (api) => {
  const expo = { jsxImportSource: 'nativewind', unstable_transformImportMeta: true };
  if (api.caller((caller) => caller?.platform) !== 'web') {
    return { presets: [['babel-preset-expo', expo], 'nativewind/babel'] };
  }
  // The page has no worklets, and only the app's own components have classes.
  const isLibrary = api.caller((caller) => caller.isNodeModule);
  const isDev = api.caller((caller) => caller.isDev);
  return {
    presets: [
      ['babel-preset-expo', { ...expo, reanimated: false, ...(isLibrary && { jsxImportSource: 'react' }) }],
    ],
    plugins: isLibrary || isDev ? [] : [splitImports],
  };
};
