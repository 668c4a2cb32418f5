module.exports = {
  dependencies: {
    // iOS reads QR codes itself. This library would bring in ML Kit, which does
    // not build for the simulator on Apple silicon.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
