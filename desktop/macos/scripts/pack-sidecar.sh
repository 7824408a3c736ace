#!/bin/bash
# An Xcode build phase: copies Node and the sidecar into the app, and signs their native code.
set -euo pipefail

resources_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
PATH="$(dirname "$NODE_BINARY"):$PATH"
cd "$PROJECT_DIR/.."
npm run pack:sidecar -- "$resources_directory"

identity="${EXPANDED_CODE_SIGN_IDENTITY:--}"
options=(--force --sign "$identity")
# The hardened runtime loads only libraries of the same team, and an ad hoc signature has no team.
if [[ "$identity" != - ]]; then options+=(--options runtime); fi

cd "$resources_directory/Sidecar"
codesign "${options[@]}" node_modules/@napi-rs/keyring-*/*.node
codesign "${options[@]}" --identifier "$PRODUCT_BUNDLE_IDENTIFIER.engine" \
  --entitlements "$PROJECT_DIR/Sidehop/Sidecar.entitlements" sidehop-engine
