const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/**
 * Selects the "react-native" entry point of @gorhom/bottom-sheet, as Metro does. The worklets of
 * its CommonJS build capture the whole react-native module, which throws in Jest.
 */
function selectEntryPoint(manifest) {
  return manifest.name === '@gorhom/bottom-sheet'
    ? {...manifest, main: manifest['react-native']}
    : manifest;
}

module.exports = (request, options) =>
  resolveWithReanimated(request, {...options, packageFilter: selectEntryPoint});
