module.exports = {
  dependencies: {
    // Its Android module does not compile. Android uses our own WearDataLayer module.
    "react-native-watch-connectivity": { platforms: { android: null } },
  },
};
