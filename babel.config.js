module.exports = { presets: [['babel-preset-expo', { web: { lazyImports: () => true } }]] };
