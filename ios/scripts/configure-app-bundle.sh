#!/bin/sh
# Xcode build phase: adds the optional parts to the built app.
set -e

# A file reference in the project would fail the build when the file is absent.
firebase_config_path="$SRCROOT/GoogleService-Info.plist"
if [ -f "$firebase_config_path" ]; then
  cp "$firebase_config_path" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi

# Only a debug build may reach Metro and the development API over cleartext HTTP.
if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
