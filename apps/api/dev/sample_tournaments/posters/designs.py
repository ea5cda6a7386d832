"""Poster designs: an artwork template, its palettes and the position of each text."""

from dataclasses import dataclass
from typing import Literal, NamedTuple

from dev.sample_tournaments.posters.typesetting import TextBox, Typeface


class Palette(NamedTuple):
    background: str
    accent: str
    paper: str
    ink: str


@dataclass(frozen=True)
class Design:
    artwork: str
    alignment: Literal["left", "center"]
    palettes: tuple[Palette, ...]
    club: TextBox
    name: TextBox
    town: TextBox
    date: TextBox
    details: TextBox


DESIGNS = (
    Design(
        "sunset",
        "left",
        (
            Palette("#c2410c", "#fbbf24", "#fdebc8", "#43140a"),
            Palette("#0f6b72", "#fcd34d", "#fbf0d9", "#08333a"),
            Palette("#6b2d7b", "#fdae6b", "#fdeadb", "#2c1038"),
        ),
        club=TextBox(58, 34, Typeface.SANS, "accent", is_uppercase=True),
        name=TextBox(108, 290, Typeface.CONDENSED, "paper", is_uppercase=True),
        town=TextBox(398, 54, Typeface.SANS, "accent"),
        date=TextBox(1005, 84, Typeface.CONDENSED, "ink", is_uppercase=True),
        details=TextBox(1136, 36, Typeface.SANS, "paper"),
    ),
    Design(
        "lanterns",
        "center",
        (
            Palette("#14224d", "#fbbf24", "#fff7e0", "#0a1029"),
            Palette("#0c3b33", "#fcd34d", "#fff7e0", "#05201b"),
            Palette("#4a1230", "#fdba74", "#fff1e6", "#240817"),
        ),
        club=TextBox(196, 32, Typeface.SANS, "accent", is_uppercase=True),
        name=TextBox(238, 260, Typeface.SERIF_ITALIC, "paper"),
        town=TextBox(505, 52, Typeface.SANS, "accent", is_uppercase=True),
        date=TextBox(1005, 84, Typeface.SERIF_ITALIC, "paper"),
        details=TextBox(1108, 36, Typeface.SANS, "accent"),
    ),
    Design(
        "sunburst",
        "center",
        (
            Palette("#c0271d", "#f2a33c", "#f8edd3", "#1d2b4a"),
            Palette("#17629b", "#8fd0e8", "#f8f1de", "#10263f"),
            Palette("#2f6b3a", "#e6c84f", "#f7f0d8", "#1b2e1c"),
        ),
        club=TextBox(74, 32, Typeface.SANS, "ink", is_uppercase=True),
        name=TextBox(118, 236, Typeface.CONDENSED, "background", is_uppercase=True),
        town=TextBox(356, 52, Typeface.SERIF_ITALIC, "ink"),
        date=TextBox(1000, 80, Typeface.CONDENSED, "background", is_uppercase=True),
        details=TextBox(1092, 34, Typeface.SANS, "ink"),
    ),
    Design(
        "target",
        "left",
        (
            Palette("#1d3fbb", "#ff7a59", "#fffaf0", "#101a45"),
            Palette("#111827", "#a3e635", "#f8fafc", "#111827"),
            Palette("#b3123f", "#ffb8a8", "#fff6ef", "#47071a"),
        ),
        club=TextBox(58, 34, Typeface.SANS, "paper", is_uppercase=True),
        name=TextBox(104, 260, Typeface.SANS, "paper"),
        town=TextBox(372, 50, Typeface.SANS, "accent"),
        date=TextBox(1034, 78, Typeface.SANS, "background"),
        details=TextBox(1126, 36, Typeface.SANS, "ink"),
    ),
    Design(
        "awning",
        "center",
        (
            Palette("#b91c1c", "#f9cf6b", "#fdf3dd", "#3b1410"),
            Palette("#166048", "#f6d488", "#fbf5e3", "#0d2d22"),
            Palette("#1e4f9c", "#ffd9a0", "#fdf7ea", "#12264a"),
        ),
        club=TextBox(204, 32, Typeface.SANS, "ink", is_uppercase=True),
        name=TextBox(246, 260, Typeface.SERIF, "background"),
        town=TextBox(516, 56, Typeface.SERIF_ITALIC, "ink"),
        date=TextBox(1018, 80, Typeface.SERIF, "paper"),
        details=TextBox(1116, 36, Typeface.SANS, "accent"),
    ),
    Design(
        "impact",
        "left",
        (
            Palette("#dc2626", "#fde047", "#fff8e7", "#17171c"),
            Palette("#0891b2", "#fef08a", "#f3fbfc", "#0b2540"),
            Palette("#7c3aed", "#bef264", "#faf7ff", "#1e1145"),
        ),
        club=TextBox(54, 34, Typeface.SANS, "paper", is_uppercase=True),
        name=TextBox(102, 270, Typeface.CONDENSED, "accent", is_uppercase=True),
        town=TextBox(372, 50, Typeface.SANS, "paper"),
        date=TextBox(1012, 84, Typeface.CONDENSED, "ink", is_uppercase=True),
        details=TextBox(1136, 36, Typeface.SANS, "accent"),
    ),
)
