"""QR codes and photos in the form that both renderers draw."""

import base64
from io import BytesIO
from itertools import groupby
from pathlib import Path

from PIL import Image, ImageOps

from serwo.printing.schemas import PrintPhoto, QrCodeBlock

QUIET_ZONE_MODULES = 4
PHOTO_TILE_PIXELS = (700, 525)
PHOTO_TILE_COLOR = "#F3F4F6"


def create_qr_code_block(
    content: str, *, heading: str = "", lines: list[str] | None = None
) -> QrCodeBlock:
    """Encode `content`. Each horizontal run of dark modules becomes one line of the path."""
    # This import loads most of ReportLab.
    from reportlab.graphics.barcode.qrencoder import QRCode, QRErrorCorrectLevel  # noqa: PLC0415

    qr_code = QRCode(None, QRErrorCorrectLevel.M)
    qr_code.addData(content)
    qr_code.make()

    segments = []
    for y, modules in enumerate(qr_code.modules, QUIET_ZONE_MODULES):
        x = QUIET_ZONE_MODULES
        for is_dark, run in groupby(modules, bool):
            run_length = len(list(run))
            if is_dark:
                segments.append(f"M{x} {y}.5L{x + run_length} {y}.5")
            x += run_length
    size = len(qr_code.modules) + 2 * QUIET_ZONE_MODULES
    return QrCodeBlock(size=size, path="".join(segments), heading=heading, lines=lines or [])


def create_print_photo(image_path: Path, *, caption: str = "") -> PrintPhoto:
    """Read the image at `image_path` and fit it, uncropped, in a tile of uniform size."""
    output_file = BytesIO()
    with Image.open(image_path) as image:
        tile = ImageOps.pad(image.convert("RGB"), PHOTO_TILE_PIXELS, color=PHOTO_TILE_COLOR)
    tile.save(output_file, "JPEG")
    jpeg_base64 = base64.b64encode(output_file.getvalue()).decode()
    return PrintPhoto(jpeg_base64=jpeg_base64, caption=caption)
