const moduleResolver = {
  // Relative, since Metro's cache is shared by every checkout on a machine.
  alias: { '@': './apps/tablet/src' },
  cwd: __dirname,
  // The plugin looks for .js files only, and would warn of each TypeScript import.
  loglevel: 'silent',
};

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [['module-resolver', moduleResolver]],
};
