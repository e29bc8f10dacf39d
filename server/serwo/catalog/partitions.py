"""The active catalogue for offline use, in partitions that are sent only when they differ.

A digest depends on content alone, so no writer has to maintain a version or a timestamp.
"""

from collections import defaultdict
from collections.abc import Collection

from sqlalchemy import Integer, Text, cast, func, select
from sqlalchemy.orm import Session

from serwo.catalog.models import Product
from serwo.catalog.schemas import (
    PARTITION_COUNT,
    CatalogPartition,
    CatalogProduct,
    CatalogResponse,
)
from serwo.core.pagination import get_item_columns

PRODUCT_COLUMNS = get_item_columns(Product, CatalogProduct)
PRODUCT_FIELD_NAMES = [column.key for column in PRODUCT_COLUMNS]

LAST_ID_BYTE = func.get_byte(func.uuid_send(Product.id), 15, type_=Integer)
PARTITION_INDEX = LAST_ID_BYTE % PARTITION_COUNT
# A sum of 64-bit row hashes does not depend on the row order.
HASH_SUM = func.sum(func.hashtextextended(cast(func.row(*PRODUCT_COLUMNS), Text), 0))


def fetch_partitions(session: Session, indexes: Collection[int]) -> list[CatalogPartition]:
    """Read rows and digests in one statement, so that they agree under concurrent edits."""
    statement = select(
        cast(HASH_SUM.over(partition_by=PARTITION_INDEX), Text), *PRODUCT_COLUMNS
    ).where(~Product.is_archived, PARTITION_INDEX.in_(indexes))
    products_by_digest = defaultdict(list)
    for digest, *values in session.execute(statement):
        products_by_digest[digest].append(dict(zip(PRODUCT_FIELD_NAMES, values, strict=True)))
    return [
        CatalogPartition.model_validate({"digest": digest, "products": products})
        for digest, products in products_by_digest.items()
    ]


def get_catalog(session: Session, *, stored_digests: Collection[str]) -> CatalogResponse:
    partitions = session.execute(
        select(PARTITION_INDEX, cast(HASH_SUM, Text))
        .where(~Product.is_archived)
        .group_by(PARTITION_INDEX)
    ).all()
    changed_indexes = [index for index, digest in partitions if digest not in stored_digests]
    return CatalogResponse(
        unchanged_digests=[digest for _, digest in partitions if digest in stored_digests],
        changed_partitions=fetch_partitions(session, changed_indexes),
    )
