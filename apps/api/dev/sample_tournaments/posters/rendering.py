"""Renders a poster: SVG artwork with the tournament's texts on top."""

from dataclasses import asdict, dataclass
from functools import cache
from io import BytesIO
from pathlib import Path

from jinja2 import Environment, FileSystemLoader
from PIL import Image, ImageDraw
from resvg_py import svg_to_bytes

from dev.sample_tournaments.posters.designs import DESIGNS, Palette
from dev.sample_tournaments.posters.typesetting import draw_text

TEXT_MARGIN = 72

templates = Environment(loader=FileSystemLoader(Path(__file__).parent / "artwork"), autoescape=True)


@dataclass(frozen=True)
class PosterTexts:
    club: str
    name: str
    town: str
    date: str
    details: str


@cache
def render_artwork(artwork: str, palette: Palette) -> Image.Image:
    svg = templates.get_template(f"{artwork}.svg.jinja").render(palette=palette)
    return Image.open(BytesIO(svg_to_bytes(svg_string=svg, skip_system_fonts=True))).convert("RGB")


def render_poster(texts: PosterTexts, variant_index: int) -> Image.Image:
    """Consecutive values of `variant_index` cycle through the designs, then their palettes."""
    palette_index, design_index = divmod(variant_index, len(DESIGNS))
    design = DESIGNS[design_index]
    palette = design.palettes[palette_index % len(design.palettes)]
    poster = render_artwork(design.artwork, palette).copy()
    for field_name, text in asdict(texts).items():
        box = getattr(design, field_name)
        draw_text(
            ImageDraw.Draw(poster),
            text,
            box,
            color=getattr(palette, box.color),
            alignment=design.alignment,
            left=TEXT_MARGIN,
            width=poster.width - 2 * TEXT_MARGIN,
        )
    return poster
