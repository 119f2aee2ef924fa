import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** Removes the entitlement that expo-notifications always adds. Reminders are local notifications. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;
