"""Checks that kill real processes under load, or install the wheel. docs/operations.md describes them."""
