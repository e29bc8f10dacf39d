from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from serwo.core.models import TenantModel, create_tenant_foreign_key


class InvoiceKsefFile(TenantModel):
    """The FA(3) file, stored once on issue, because the QR code holds the hash of these bytes."""

    __tablename__ = "invoice_ksef_files"
    __table_args__ = (create_tenant_foreign_key("invoice_id", "invoices"),)

    invoice_id: Mapped[UUID] = mapped_column(unique=True)
    content: Mapped[bytes]
    # The 32-byte SHA-256 digest of `content`.
    sha256: Mapped[bytes]
