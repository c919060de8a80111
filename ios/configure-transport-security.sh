#!/bin/sh
# An Xcode build phase. Debug builds may use plain HTTP on the local network, for
# Metro and the local backend. Other builds must have an HTTPS BACKEND_URL.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  built_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' "$built_plist"
  plutil -replace NSLocalNetworkUsageDescription -string 'Debug builds connect to your development computer.' "$built_plist"
else
  . "$SRCROOT/.xcode.env"
  [ ! -f "$SRCROOT/.xcode.env.local" ] || . "$SRCROOT/.xcode.env.local"
  cd "$SRCROOT/.."
  "$NODE_BINARY" scripts/check-release-settings.mjs
fi
