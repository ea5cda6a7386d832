"""Checks an uploaded image and re-encodes it as the stored renditions."""

import hashlib
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageEnhance, ImageFilter, ImageOps

from cochonnet.core.errors import InvalidFieldError
from cochonnet.modules.tournaments.enums import PosterRendition

MAX_POSTER_BYTES = 2 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 80
FULL_SIZE = (1600, 1600)
THUMBNAIL_SIZE = (320, 320)
PREVIEW_SIZE = (1200, 630)
BACKDROP_SIZE = (120, 63)
VERSION_LENGTH = 12


class InvalidPosterError(InvalidFieldError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(field="poster", code=code, message=message)


@dataclass(frozen=True)
class Poster:
    version: str
    renditions: dict[PosterRendition, bytes]


def compute_poster_version(content: bytes) -> str:
    return hashlib.sha256(content).hexdigest()[:VERSION_LENGTH]


def process_poster(content: bytes) -> Poster:
    """CPU-bound: call it in a thread."""
    full = decode_image(content)
    medium = shrink_image(full, PREVIEW_SIZE)
    images = {
        PosterRendition.FULL: full,
        PosterRendition.THUMBNAIL: shrink_image(medium, THUMBNAIL_SIZE),
        PosterRendition.PREVIEW: compose_preview(medium),
    }
    return Poster(compute_poster_version(content), {key: encode_jpeg(image) for key, image in images.items()})


def decode_image(content: bytes) -> Image.Image:
    """Return the image upright, opaque, within FULL_SIZE and without metadata."""
    if len(content) > MAX_POSTER_BYTES:
        raise InvalidPosterError("poster_too_large", f"{len(content)} bytes exceed {MAX_POSTER_BYTES} bytes")
    try:
        # open() reads only the header, so the size is known before any pixel is decoded.
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        image.thumbnail(FULL_SIZE)
        upright = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise InvalidPosterError("poster_too_large", f"The image exceeds {MAX_PIXEL_COUNT} pixels") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidPosterError(
            "poster_unreadable", "Expected an intact JPEG, PNG or WebP image; convert HEIC, GIF or PDF first"
        ) from error
    opaque = Image.new("RGB", upright.size, "white")
    opaque.paste(upright, mask=upright)
    return opaque


def shrink_image(image: Image.Image, max_size: tuple[int, int]) -> Image.Image:
    copy = image.copy()
    copy.thumbnail(max_size, Image.Resampling.HAMMING)
    return copy


def compose_preview(poster: Image.Image) -> Image.Image:
    """Center the whole poster on a blurred copy of itself, in the landscape shape of link previews."""
    backdrop = poster.resize(BACKDROP_SIZE, Image.Resampling.BOX).filter(ImageFilter.GaussianBlur(8))
    preview = ImageEnhance.Brightness(backdrop).enhance(0.6).resize(PREVIEW_SIZE, Image.Resampling.BILINEAR)
    preview.paste(poster, ((preview.width - poster.width) // 2, (preview.height - poster.height) // 2))
    return preview


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
