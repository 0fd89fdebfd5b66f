#!/bin/sh
# Xcode build phase. Only a debug build may use cleartext traffic, to reach Metro and the dev API.
set -eu

[ "$CONFIGURATION" = Debug ] && exit 0

case "${API_URL:-}" in
  https://*) ;;
  *)
    echo "error: API_URL=${API_URL:-} must start with https:// in a release build." >&2
    exit 1
    ;;
esac

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
