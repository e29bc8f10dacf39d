"""What the VAT Act requires of a document before it is issued."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.companies.models import Company, VatFiling
from serwo.core.errors import ConflictError, InvalidFieldsError
from serwo.core.money import VatRate
from serwo.invoices.conditions import match_issued
from serwo.invoices.models import Invoice
from serwo.invoices.snapshots import get_vat_rates


def find_missing_company_fields(invoice: Invoice, company: Company) -> list[str]:
    values = {
        "nip": company.nip,
        "buildingNumber": company.building_number,
        "postalCode": company.postal_code,
        "city": company.city,
    }
    if VatRate.EXEMPT in get_vat_rates(invoice):
        values["vatExemptionBasis"] = invoice.vat_exemption_basis
    return [field_name for field_name, value in values.items() if not value]


def find_missing_buyer_fields(invoice: Invoice) -> list[str]:
    values = {
        "address": invoice.buyer_address,
        "postalCode": invoice.buyer_postal_code,
        "city": invoice.buyer_city,
    }
    return [field_name for field_name, value in values.items() if not value]


def check_required_fields(invoice: Invoice, company: Company) -> None:
    """Name every missing field as `PATCH /company` and `PATCH /customers/{id}` spell it."""
    if not invoice.is_tax_invoice:
        return
    company_fields = find_missing_company_fields(invoice, company)
    customer_fields = [] if company.is_demo else find_missing_buyer_fields(invoice)
    if company_fields or customer_fields:
        raise ConflictError(
            "missing_invoice_data",
            f"Required fields are empty: company {company_fields}, customer {customer_fields}.",
            {
                "companyFields": company_fields,
                "customerFields": customer_fields,
                "customerId": invoice.customer_id,
            },
        )


def has_taxed_rate(invoice: Invoice) -> bool:
    return bool(get_vat_rates(invoice) - {VatRate.EXEMPT})


def check_exempt_seller(invoice: Invoice, company: Company) -> None:
    """Refuse VAT from an exempt company, which would owe it, unless the sale was taxed before."""
    if company.vat_filing is not VatFiling.EXEMPT or invoice.receipt_id:
        return
    corrects_taxed_sale = invoice.original is not None and has_taxed_rate(invoice.original)
    if has_taxed_rate(invoice) and not corrects_taxed_sale:
        raise ConflictError(
            "seller_is_vat_exempt", "The company is exempt from VAT, so every vatRate must be zw."
        )


def check_issue_date(session: Session, invoice: Invoice) -> None:
    """Refuse to date `invoice` before its original, receipt, advances or their corrections."""
    advance_ids = [link.advance.id for link in invoice.advances] if invoice.order_id else []
    source_ids = list(filter(None, [invoice.corrects_id, invoice.receipt_id, *advance_ids]))
    if not source_ids:
        return
    later_sources = select(Invoice.id).where(
        Invoice.id.in_(source_ids) | Invoice.corrects_id.in_(source_ids),
        match_issued(),
        Invoice.issue_date > invoice.issue_date,
    )
    if session.scalar(later_sources.limit(1)):
        raise InvalidFieldsError({"issueDate": "before_original"})
