"""Redraws the link preview image of items without a poster: `python -m dev.render_preview_image`."""

from io import BytesIO
from pathlib import Path

from PIL import Image, ImageDraw, ImageOps
from resvg_py import svg_to_bytes

from cochonnet.modules import share_pages
from dev.sample_tournaments.posters.typesetting import Typeface

IMAGE_SIZE = (1200, 630)


def render_preview_image() -> None:
    directory = Path(share_pages.__file__).parent
    artwork = svg_to_bytes(svg_path=str(directory / "templates" / "artwork.svg"), height=IMAGE_SIZE[1])
    image = ImageOps.fit(Image.open(BytesIO(artwork)).convert("RGB"), IMAGE_SIZE)
    ImageDraw.Draw(image).text((600, 140), "Cochonnet", "white", Typeface.SANS.load_font(108), anchor="mm")
    image.save(directory / "static" / "preview.jpg", quality=88, subsampling=0)


if __name__ == "__main__":
    render_preview_image()
