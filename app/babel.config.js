// A phone runs each worklet from a copy of its source text, which a browser never reads.
const WEB = {
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};

module.exports = (api) =>
  api.caller((caller) => caller?.platform === 'web') ? WEB : { presets: ['babel-preset-expo'] };
