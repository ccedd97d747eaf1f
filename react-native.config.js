module.exports = {
  project: {
    ios: {automaticPodsInstallation: true},
  },
  // No `assets` entry: Gradle and Xcode read assets/fonts/ directly.
};
