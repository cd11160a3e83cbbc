"""Setlight server."""

import zoneinfo

# Use the tzdata package, whose version is locked, instead of the host's possibly older rules.
zoneinfo.reset_tzpath([])
