export default {
  workspaces: {
    '.': {
      entry: [
        'index.js',
        'dev/phone/index.tsx',
        'dev/browser/{main.ts,vite.config.mts}',
        'src/**/*.ios.tsx',
        'test/**/*.spec.js',
        'test/bench/run.js',
        'test/browser/screenshots.js',
      ],
    },
  },
};
