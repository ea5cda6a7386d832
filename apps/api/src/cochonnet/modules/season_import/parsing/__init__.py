"""Turns the bytes of a season file into rows of typed values. No database access."""
