"""Invented tournaments in real French towns, written as a seed file with its posters."""
