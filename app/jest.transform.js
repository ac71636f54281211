const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const babelJest = require('babel-jest');
const esbuild = require('esbuild');

/**
 * Babel took most of a first run, so it compiles only what needs it: React Native's Flow, worklets,
 * and our own code, whose mocks it hoists. It also makes imports lazy, so that a test loads no more
 * than it uses, which is why it gets the lists of re-exports too.
 */
const needsBabel = (source, file) =>
  !file.includes('node_modules') ||
  /node_modules.(@react-native|react-native|jest-expo)[\\/]/.test(file) ||
  /@flow|'worklet'|react-native-reanimated|^export \{[^}]*\} from/m.test(source);

const TOOLS = [
  fs.readFileSync(__filename, 'utf8'),
  esbuild.version,
  require('babel-preset-expo/package.json').version,
  require('react-native-worklets/package.json').version,
];

exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({
    babelrc: false,
    configFile: false,
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    presets: [['babel-preset-expo', { lazyImports: () => true }]],
  });

  function compile(source, file, options) {
    if (needsBabel(source, file)) return babel.process(source, file, options);
    const { code } = esbuild.transformSync(source, {
      loader: file.endsWith('.ts') ? 'ts' : file.endsWith('.tsx') ? 'tsx' : 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    });
    return { code };
  }

  // Only a file that reads `EXPO_OS` differs between the platforms.
  function getCacheKey(source, file, { instrument }) {
    const variant = [path.relative(__dirname, file), source.includes('EXPO_OS') && platform];
    return createHash('sha1')
      .update(JSON.stringify([TOOLS, variant, instrument, source]))
      .digest('hex');
  }

  // Jest keeps a cache for each platform, which would have everything compiled twice.
  function compileOnce(source, file, options) {
    const shared = path.join(options.config.cacheDirectory, getCacheKey(source, file, options));
    if (fs.existsSync(shared)) return JSON.parse(fs.readFileSync(shared, 'utf8'));
    const result = compile(source, file, options);
    fs.writeFileSync(`${shared}.${process.pid}`, JSON.stringify(result));
    fs.renameSync(`${shared}.${process.pid}`, shared);
    return result;
  }

  return { canInstrument: true, getCacheKey, process: compileOnce };
};
