"""Turns an uploaded image into upright JPEG files that hold no metadata."""

from pathlib import Path
from typing import BinaryIO

from PIL import Image, ImageOps

from serwo.core.errors import InvalidFieldsError
from serwo.core.files import open_atomic_file

MAX_PIXEL_COUNT = 50_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 82


def decode_image(upload: BinaryIO) -> Image.Image:
    try:
        image = Image.open(upload, formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError:
        raise InvalidFieldsError({"file": "too_large"}) from None
    except (OSError, ValueError, SyntaxError):
        raise InvalidFieldsError({"file": "invalid_image"}) from None
    # A new image has no EXIF or XMP, which can hold the location. JPEG has no transparency.
    opaque_image = Image.new("RGB", upright_image.size, "white")
    opaque_image.paste(upright_image, mask=upright_image)
    return opaque_image


def save_jpeg(image: Image.Image, path: Path, *, max_side_pixels: int) -> None:
    resized_image = image.copy()
    resized_image.thumbnail((max_side_pixels, max_side_pixels))
    with open_atomic_file(path) as output_file:
        resized_image.save(output_file, "JPEG", quality=JPEG_QUALITY)
