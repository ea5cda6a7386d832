"""Draws the posters of the sample tournaments."""
