module.exports = {
  name: 'Riding Light',
  slug: 'riding-light-dev',
  scheme: 'ridinglight',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: {
    bundler: 'metro',
    output: 'single',
    // Expo resolves a relative favicon path against the working directory, not this project.
    favicon: require.resolve('../assets/images/icon.png'),
  },
};
