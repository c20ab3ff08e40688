const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android gives AsyncStorage 6 MB in all, which a large firm's cache and outbox would fill. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: [
      ...gradle.modResults.filter((entry) => entry.key !== KEY),
      { type: 'property', key: KEY, value: String(megabytes) },
    ],
  }));
