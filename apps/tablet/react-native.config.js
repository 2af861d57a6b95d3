module.exports = {
  dependencies: {
    // iOS reads barcodes by itself. This package would add ML Kit, which sends usage metrics.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
