/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch-widget',
  name: 'DusklineComplication',
  displayName: config.name,
  // An extension's identifier must start with that of the app that contains it.
  bundleIdentifier: '.watch.complication',
  deploymentTarget: '10.0',
  entitlements: {
    'com.apple.security.application-groups': config.ios.entitlements['com.apple.security.application-groups'],
  },
});
