// The camera library does not support Mac Catalyst. The scanner offers a photo there instead.
const isMacCatalyst = process.env.MAC_CATALYST === '1';

module.exports = {
  dependencies: isMacCatalyst
    ? { 'react-native-vision-camera': { platforms: { ios: null } } }
    : {},
};
