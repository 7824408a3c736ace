#!/bin/bash
# An Xcode build phase: writes the version of the root package.json to the built app's Info.plist.
set -euo pipefail

cd "$PROJECT_DIR/../.."
version="$("$NODE_BINARY" --print "require('./package.json').version")"
for key in CFBundleShortVersionString CFBundleVersion; do
  plutil -replace "$key" -string "$version" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
done
