module.exports = {
  dependencies: {
    // iOS decodes barcodes with AVFoundation, so ML Kit is linked on Android only.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
