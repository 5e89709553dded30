import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

/** Babel is slow, so it sees only the files that can hold worklets. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /(app\/src|react-native-(reanimated|worklets|gesture-handler))\/.*\.[jt]sx?$/,
      code: /['"](worklet|react-native-reanimated|react-native-gesture-handler)['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        cwd: here('.'),
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};

/** Mends one line of a library for the browser, and fails the build once that line has changed. */
function mend(file: RegExp, line: string, replacement: string): Plugin {
  return {
    name: 'mend',
    enforce: 'pre',
    transform: {
      filter: { id: file },
      handler(code, id) {
        if (!code.includes(line)) this.error(`${id} no longer contains: ${line}`);
        return { code: code.replace(line, replacement), map: null };
      },
    },
  };
}

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];

export default defineConfig(({ mode }) => ({
  root: here('web'),
  publicDir: false,
  plugins: [
    worklets,
    // react-native-web ignores accessibilityState.
    mend(
      /radio-buttons-group\/lib\/RadioButton\.tsx$/,
      'accessibilityState={{ checked: selected, disabled }}',
      'aria-checked={selected}',
    ),
    // A browser has no hardware Back button, and react-native-web logs an error when asked for it.
    mend(
      /react-native-modal\/dist\/modal\.js$/,
      "BackHandler.addEventListener('hardwareBackPress', this.onBackButtonPress)",
      'null',
    ),
    // A list that is taken out of the layout measures itself as empty, and loses its position.
    mend(
      /native-stack\/lib\/module\/views\/NativeStackView\.js$/,
      "display: visible ? 'flex' : 'none'",
      "visibility: visible ? undefined : 'hidden'",
    ),
    // A tab that is only covered by another can still be reached with the keyboard.
    mend(
      /bottom-tabs\/lib\/module\/views\/BottomTabView\.js$/,
      'zIndex: isFocused ? 0 : -1',
      "visibility: isFocused ? undefined : 'hidden'",
    ),
    // Recycled rows keep their first place in the document, where Tab and screen readers follow it.
    mend(
      /flash-list\/dist\/recyclerview\/ViewHolderCollection\.js$/,
      'Array.from(renderStack.entries(), ',
      'Array.from([...renderStack].sort((a, b) => a[1].index - b[1].index), ',
    ),
  ],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: {
    alias: { 'react-native': 'react-native-web', 'intl-pluralrules': here('web/plural-rules.ts') },
    dedupe: ['react', 'react-dom', 'react-native-web'],
    extensions: [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS, '.json'],
  },
  build: {
    outDir: here('../dist/web'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    modulePreload: { polyfill: false },
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1200,
    rolldownOptions: {
      // react-native-modal's animation library ships JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
      onLog: (level, log, report) => {
        if (log.code !== 'MODULE_LEVEL_DIRECTIVE') report(level, log);
      },
      // Importing one part from the kit's index must not load the others.
      treeshake: { moduleSideEffects: [{ test: /app\/src\/components\//, sideEffects: false }] },
    },
  },
}));
