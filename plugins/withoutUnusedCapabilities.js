const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** expo-notifications adds remote push, but every notification of this app is local. */
function removePushEntitlement(mod) {
  delete mod.modResults['aps-environment'];
  return mod;
}

/** expo-task-manager adds background fetch, which a location task does not use. */
function removeFetchMode(mod) {
  const modes = mod.modResults.UIBackgroundModes;
  mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
  return mod;
}

/**
 * List this plugin first: mods run in reverse order, and these must run after the libraries' own.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutUnusedCapabilities(config) {
  return withInfoPlist(withEntitlementsPlist(config, removePushEntitlement), removeFetchMode);
};
