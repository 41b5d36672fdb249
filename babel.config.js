module.exports = (api) => {
  const plugins = [];
  // Jest's CommonJS runtime cannot evaluate import().
  if (api.env('test')) plugins.push('@babel/plugin-transform-dynamic-import');
  // Leaves the Paper components that the app does not import out of the bundle.
  if (api.env('production')) plugins.push('react-native-paper/babel');
  return { presets: ['babel-preset-expo'], plugins };
};
