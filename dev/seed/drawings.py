"""Order photos and a signature, drawn in code."""

import math
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageFilter, ImageOps

PHOTO_SIZE = (1200, 900)
PROCESS_COLORS = ("#1aa3d9", "#d6247f", "#f2d21b", "#202124")


def create_background(top_color: str, bottom_color: str) -> Image.Image:
    gradient = Image.linear_gradient("L").resize(PHOTO_SIZE)
    return ImageOps.colorize(gradient, top_color, bottom_color)


def draw_cylinder(
    draw: ImageDraw.ImageDraw, box: tuple[int, int, int, int], color: tuple[int, int, int]
) -> None:
    """Fill `box` with a horizontal cylinder that is lit from above."""
    left, top, right, bottom = box
    for y in range(top, bottom):
        brightness = 0.35 + 0.65 * math.sin(math.pi * ((y - top) / (bottom - top)) ** 0.7)
        draw.line((left, y, right, y), tuple(round(value * brightness) for value in color))


def render_pickup_roller(*, is_faulty: bool) -> Image.Image:
    image = create_background("#4a4f57", "#15171a")
    draw = ImageDraw.Draw(image)
    for x in range(60, 1200, 120):
        draw.rounded_rectangle((x, 40, x + 36, 250), 12, "#2b2e33")
    draw.polygon([(190, 660), (1010, 660), (1130, 900), (70, 900)], "#ecebe6")
    draw_cylinder(draw, (0, 415, 1200, 485), (215, 219, 224))
    draw_cylinder(draw, (310, 350, 890, 550), (240, 236, 222))
    draw_cylinder(draw, (370, 280, 830, 620), (150, 145, 134) if is_faulty else (78, 104, 134))
    if is_faulty:
        random = Random(1)
        for _ in range(500):
            x, y = random.randint(372, 815), random.randint(285, 612)
            draw.ellipse((x, y, x + random.randint(2, 12), y + 3), "#d5cfc0")
        draw.polygon([(420, 660), (560, 605), (640, 690), (760, 630), (720, 790)], "#cfcdc5")
    else:
        for angle in range(10, 180, 8):
            y = 450 - 170 * math.cos(math.radians(angle))
            draw.line((370, y, 830, y), "#1c2836", 4)
    return image


def render_test_page(*, is_faulty: bool) -> Image.Image:
    page = Image.new("RGBA", (560, 780), "#fafaf6")
    draw = ImageDraw.Draw(page)
    draw.rectangle((50, 56, 330, 84), "#202124")
    for index, color in enumerate(PROCESS_COLORS):
        draw.rectangle((50 + index * 118, 120, 156 + index * 118, 290), color)
    random = Random(1)
    for y in range(340, 720, 28):
        draw.rectangle((50, y, random.randint(380, 510), y + 8), "#6b6e73")
    if is_faulty:
        for x, width in ((140, 14), (172, 4), (355, 22), (410, 6)):
            draw.line((x, 0, x, page.height), "#45464a", width)
    page = page.rotate(4 if is_faulty else -3, Image.Resampling.BICUBIC, expand=True)
    image = create_background("#b98f62", "#7d5a39")
    image.paste(page, (295, 40), page)
    return image


# By the code in `repairs.csv`.
PHOTO_RENDERERS = {"paper_jam": render_pickup_roller, "drum": render_test_page}


def encode_photo(image: Image.Image) -> bytes:
    output = BytesIO()
    image.filter(ImageFilter.GaussianBlur(1)).save(output, "JPEG", quality=90)
    return output.getvalue()


def format_stroke(points: list[tuple[float, float]]) -> str:
    return "M" + "L".join(f"{round(x)} {round(y)}" for x, y in points)


def build_signature_path() -> str:
    """Return SVG path data of slanted loops that shrink to the right, and an underline."""
    loops = []
    for step in range(240):
        angle = step / 4.5
        amplitude = 18 + 70 * math.exp(-step / 45) + 14 * math.sin(step / 13) ** 2
        rise = amplitude * -math.cos(angle)
        loops.append((100 + step * 1.6 + 20 * math.sin(angle) + 0.35 * rise, 150 - rise))
    underline = [(130 + step * 12, 232 - 7 * math.sqrt(step)) for step in range(32)]
    return format_stroke(loops) + format_stroke(underline)
