module.exports = {
  presets: ['babel-preset-expo'],
  // Metro loads an `import()` itself. Jest needs it turned into a `require`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
