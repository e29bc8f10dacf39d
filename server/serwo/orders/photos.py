"""Before and after photos of an order."""

from enum import StrEnum
from functools import partial
from pathlib import Path
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.core.database import run_after_commit
from serwo.core.errors import ConflictError, InvalidFieldsError, NotFoundError
from serwo.core.files import get_company_directory
from serwo.core.records import add_record
from serwo.core.schemas import CreateRequest
from serwo.orders.access import find_created_child, lock_editable_order
from serwo.orders.images import decode_image, save_jpeg
from serwo.orders.models import OrderPhoto, PhotoStage

MAX_PHOTO_BYTES = 15 * 1024 * 1024
MAX_PHOTO_COUNT = 100


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


MAX_SIDE_PIXELS = {PhotoSize.FULL: 2048, PhotoSize.THUMBNAIL: 400}


class OrderPhotoCreate(CreateRequest):
    file: UploadFile
    stage: PhotoStage = PhotoStage.BEFORE


def get_photo_path(photo: OrderPhoto, size: PhotoSize) -> Path:
    return get_company_directory(photo.company_id) / "photos" / f"{photo.id}-{size}.jpg"


def has_photo_file(photo: OrderPhoto) -> bool:
    """A photo that was deleted during a backup is restored as a row without a file."""
    return get_photo_path(photo, PhotoSize.FULL).exists()


def find_order_photo(session: Session, *, order_id: UUID, photo_id: UUID) -> OrderPhoto | None:
    return session.scalar(select(OrderPhoto).filter_by(id=photo_id, order_id=order_id))


def get_order_photo(session: Session, *, order_id: UUID, photo_id: UUID) -> OrderPhoto:
    photo = find_order_photo(session, order_id=order_id, photo_id=photo_id)
    if photo is None or not has_photo_file(photo):
        raise NotFoundError("OrderPhoto", photo_id)
    return photo


def create_order_photo(
    session: Session, *, actor: Actor, order_id: UUID, request: OrderPhotoCreate
) -> OrderPhoto:
    order = lock_editable_order(session, actor=actor, order_id=order_id)
    if photo := find_created_child(session, order, OrderPhoto, request):
        return photo
    if (request.file.size or 0) > MAX_PHOTO_BYTES:
        raise InvalidFieldsError({"file": "too_large"})
    count_statement = select(func.count(OrderPhoto.id)).where(OrderPhoto.order_id == order_id)
    if session.scalars(count_statement).one() >= MAX_PHOTO_COUNT:
        raise ConflictError("too_many_photos", f"An order has at most {MAX_PHOTO_COUNT} photos.")

    image = decode_image(request.file.file)
    photo = add_record(session, OrderPhoto(id=request.id, order_id=order_id, stage=request.stage))
    for size, max_side_pixels in MAX_SIDE_PIXELS.items():
        save_jpeg(image, get_photo_path(photo, size), max_side_pixels=max_side_pixels)
    return photo


def delete_order_photo(session: Session, *, actor: Actor, order_id: UUID, photo_id: UUID) -> None:
    lock_editable_order(session, actor=actor, order_id=order_id)
    photo = find_order_photo(session, order_id=order_id, photo_id=photo_id)
    if photo is None:
        return
    for size in PhotoSize:
        run_after_commit(session, partial(get_photo_path(photo, size).unlink, missing_ok=True))
    session.delete(photo)
