"""Writes a workspace's rows and photos into a ZIP file, without holding them in memory."""

from typing import BinaryIO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.companies.service import get_company
from serwo.core.clock import BUSINESS_TIME_ZONE, get_now
from serwo.core.csv_files import write_csv
from serwo.core.database import open_session
from serwo.core.tenancy import get_company_id
from serwo.integration.tables import BUSINESS_TABLES, encode_binary_value, select_business_rows
from serwo.orders.models import OrderPhoto
from serwo.orders.photos import PhotoSize, get_photo_path

FETCH_BATCH_SIZE = 1000


def get_file_name_prefix(session: Session) -> str:
    """A demo workspace exports only files that are marked as test data."""
    return "TEST_" if get_company(session).is_demo else ""


def write_table(session: Session, zip_file: ZipFile, *, table_name: str, prefix: str) -> None:
    statement = select_business_rows(table_name, get_company_id(session))
    result = session.execute(
        statement.order_by("created_at", "id").execution_options(yield_per=FETCH_BATCH_SIZE)
    )
    modified_at = get_now().astimezone(BUSINESS_TIME_ZONE).timetuple()[:6]
    member = ZipInfo(f"{prefix}{table_name}.csv", modified_at)
    member.compress_type = ZIP_DEFLATED
    with zip_file.open(member, "w", force_zip64=True) as output_file:
        rows = (map(encode_binary_value, row) for row in result)
        write_csv(output_file, map(to_camel, result.keys()), rows)


def write_photos(session: Session, zip_file: ZipFile, *, prefix: str) -> int:
    """Return the number of photos whose file is missing, such as those deleted meanwhile."""
    missing_count = 0
    for photo in session.scalars(select(OrderPhoto).execution_options(yield_per=FETCH_BATCH_SIZE)):
        member_name = f"photos/{photo.order_id}/{prefix}{photo.id}.jpg"
        try:
            zip_file.write(get_photo_path(photo, PhotoSize.FULL), member_name, ZIP_STORED)
        except FileNotFoundError:
            missing_count += 1
    return missing_count


def write_archive(output_file: BinaryIO, *, company_id: UUID) -> int:
    """Write one consistent snapshot of `company_id`. Return the number of missing photos."""
    with open_session(company_id) as session, ZipFile(output_file, "w") as zip_file:
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        prefix = get_file_name_prefix(session)
        for table_name in BUSINESS_TABLES:
            write_table(session, zip_file, table_name=table_name, prefix=prefix)
        return write_photos(session, zip_file, prefix=prefix)
