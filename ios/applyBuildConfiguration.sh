#!/bin/sh
# Xcode build phase. Validates the build configuration and writes the Bugsnag
# key into the built Info.plist.
set -eu

case "$CONFIGURATION" in
  *Debug*) release_option= ;;
  *) release_option=--release ;;
esac

api_key=$("$NODE_BINARY" "$SRCROOT/../scripts/printBuildConfiguration.js" $release_option BUGSNAG_API_KEY)
plutil -replace bugsnag.apiKey -string "$api_key" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
