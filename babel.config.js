module.exports = (api) => {
  const isTest = api.env('test');
  return {
    presets: ['babel-preset-expo'],
    // Jest's CommonJS runtime cannot evaluate import().
    plugins: isTest ? ['@babel/plugin-transform-dynamic-import'] : [],
  };
};
