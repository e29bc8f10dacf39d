from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from serwo.core.files import get_company_directory
from serwo.orders import photos
from tests.factories.orders import create_order, get_order
from tests.support.api import read_field_errors, read_json, read_refusal


def encode_image(image=None, image_format="JPEG", **options):
    output_file = BytesIO()
    (image or Image.new("RGB", (60, 40))).save(output_file, image_format, **options)
    return output_file.getvalue()


def send_photo(client, order, content, **fields):
    files = {"file": ("photo.jpg", content, "image/jpeg")}
    return client.post(f"/orders/{order['id']}/photos", files=files, data=fields)


def upload_photo(client, order, content):
    """Return the URL path of the stored photo."""
    return f"/orders/{order['id']}/photos/{read_json(send_photo(client, order, content))['id']}"


def download_image(client, path, **query):
    return Image.open(BytesIO(client.get(path, params=query).content))


@pytest.fixture
def order(office_client):
    return create_order(office_client)


def test_repeated_upload_stores_one_photo(office_client, order):
    photo_id = str(uuid4())

    for _ in range(2):
        read_json(send_photo(office_client, order, encode_image(), id=photo_id, stage="after"))

    [photo] = get_order(office_client, order)["photos"]
    assert (photo["id"], photo["stage"]) == (photo_id, "after")


def test_photo_is_stored_upright(office_client, order):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    path = upload_photo(office_client, order, encode_image(exif=exif))

    assert download_image(office_client, path).size == (40, 60)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_location_is_removed(office_client, order, size):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 46.0, 0.0)}
    path = upload_photo(office_client, order, encode_image(exif=exif, xmp=b"<GPSLatitude/>"))

    image = download_image(office_client, path, size=size)

    assert image.info.keys().isdisjoint({"exif", "xmp"})


@pytest.mark.parametrize(("size", "expected"), [("full", (2048, 1024)), ("thumbnail", (400, 200))])
def test_photo_is_scaled_down_to_jpeg(office_client, order, size, expected):
    path = upload_photo(office_client, order, encode_image(Image.new("RGB", (3000, 1500)), "PNG"))

    image = download_image(office_client, path, size=size)

    assert (image.format, image.size) == ("JPEG", expected)


@pytest.mark.parametrize(
    "content",
    [b"<svg/>", encode_image()[:-20], encode_image(image_format="TIFF")],
    ids=["text", "truncated", "tiff"],
)
def test_upload_refuses_invalid_image(office_client, order, content):
    assert read_field_errors(send_photo(office_client, order, content)) == {"file": "invalid_image"}
    assert get_order(office_client, order)["photos"] == []


def test_transparent_background_becomes_white(office_client, order):
    path = upload_photo(office_client, order, encode_image(Image.new("RGBA", (8, 8)), "PNG"))

    assert download_image(office_client, path).getpixel((0, 0)) == (255, 255, 255)


def test_upload_limits_pixel_count(office_client, order):
    content = encode_image(Image.new("1", (9000, 9000)), "PNG")

    assert read_field_errors(send_photo(office_client, order, content)) == {"file": "too_large"}


def test_upload_limits_byte_count(office_client, order):
    content = encode_image().ljust(photos.MAX_PHOTO_BYTES + 1)

    assert read_field_errors(send_photo(office_client, order, content)) == {"file": "too_large"}


def test_upload_limits_photo_count(office_client, order, monkeypatch):
    monkeypatch.setattr(photos, "MAX_PHOTO_COUNT", 1)
    upload_photo(office_client, order, encode_image())

    response = send_photo(office_client, order, encode_image())

    assert read_refusal(response) == (409, "too_many_photos")


def test_upload_needs_right_to_edit(technician_client, order):
    response = send_photo(technician_client, order, encode_image())

    assert read_refusal(response) == (403, "order_not_assigned")


def test_photo_is_private_to_company(office_client, other_company_client, anonymous_client, order):
    path = upload_photo(office_client, order, encode_image())

    assert other_company_client.get(path).status_code == 404
    assert anonymous_client.get(path).status_code == 401


def test_delete_removes_files(office_client, order):
    path = upload_photo(office_client, order, encode_image())

    assert office_client.delete(path).status_code == 204

    assert office_client.get(path).status_code == 404
    assert list(get_company_directory(office_client.company_id).rglob("*.jpg")) == []
