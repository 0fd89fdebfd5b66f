module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Metro implements import() itself, but Jest needs it compiled to require().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
