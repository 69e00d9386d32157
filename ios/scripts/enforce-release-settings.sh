#!/bin/sh
# Xcode build phase: a release build needs an HTTPS API address and allows no cleartext traffic.
set -eu

if [ "$CONFIGURATION" != Release ]; then
  exit 0
fi

cd "$SRCROOT/.."
environment_file="${ENVFILE:-.env}"
if ! grep -Eqs "^API_URL=[\"']?https://[^\"' ]+" "$environment_file"; then
  echo "error: API_URL must be an https:// origin in $environment_file. See docs/release.md." >&2
  exit 1
fi

# Only debug builds need this exception, for Metro and the development server.
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
