"""Setlight server."""
