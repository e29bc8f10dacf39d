"""QR codes and photos in the form that both renderers draw."""

import base64
from io import BytesIO
from itertools import groupby
from pathlib import Path

from PIL import Image
from reportlab.graphics.barcode.qrencoder import QRCode, QRErrorCorrectLevel

from serwo.printing.schemas import PrintPhoto, QrCodeBlock

QUIET_ZONE_MODULES = 4
MAX_PHOTO_PIXELS = (700, 700)


def create_qr_code_block(
    content: str, *, heading: str = "", lines: list[str] | None = None
) -> QrCodeBlock:
    """Encode `content`. Each horizontal run of dark modules becomes one line of the path."""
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
    """Read the image at `image_path` and reduce it to print size."""
    output_file = BytesIO()
    with Image.open(image_path) as image:
        image.thumbnail(MAX_PHOTO_PIXELS)
        image.convert("RGB").save(output_file, "JPEG")
    jpeg_base64 = base64.b64encode(output_file.getvalue()).decode()
    return PrintPhoto(jpeg_base64=jpeg_base64, caption=caption)
