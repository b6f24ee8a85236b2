const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always asks for the push entitlement, but every reminder here is scheduled on the phone. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
