// Both native projects reference assets/fonts/ in place, so no asset is linked here.
module.exports = {
  project: {
    ios: { automaticPodsInstallation: true },
  },
};
