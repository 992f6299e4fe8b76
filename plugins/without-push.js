const { withEntitlementsPlist } = require("expo/config-plugins")

/** Reminders are local. expo-notifications asks for the push entitlement regardless. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"]
    return mod
  })
