#!/bin/sh
# Xcode build phase: fails a release build whose settings are missing or unsafe.
set -e

[ "$CONFIGURATION" != Debug ] || exit 0

case "$SETLIGHT_API_URL" in
  https://?*) ;;
  *)
    echo "error: SETLIGHT_API_URL must be an https URL in a release build, but is \"$SETLIGHT_API_URL\". See docs/phones.md." >&2
    exit 1
    ;;
esac

if [ -z "$SETLIGHT_LINK_HOST" ]; then
  echo "error: A release build needs SETLIGHT_LINK_HOST. See docs/phones.md." >&2
  exit 1
fi
