"""The Polish `PrintDocument` of each type of invoice."""

from decimal import Decimal

from sqlalchemy.orm import Session

from serwo.companies.service import get_company
from serwo.core.records import get_record
from serwo.invoices.ksef.printout import build_verification_url, get_ksef_note
from serwo.invoices.models import Invoice, InvoiceType, PaymentMethod
from serwo.invoices.print_tables import build_tables, describe_reference
from serwo.invoices.values import Party
from serwo.printing.blocks import build_amounts_block, build_fields
from serwo.printing.formatting import (
    DEMO_WATERMARK,
    format_bank_account,
    format_date,
    format_nip,
)
from serwo.printing.graphics import create_qr_code_block
from serwo.printing.schemas import (
    FieldsBlock,
    PartiesBlock,
    PrintBlock,
    PrintDocument,
    PrintField,
    PrintParty,
    TextBlock,
    TotalsBlock,
)

DRAFT_WATERMARK = "SZKIC"
TITLES = {
    InvoiceType.INVOICE: "Faktura",
    InvoiceType.CORRECTION: "Faktura korygująca",
    InvoiceType.ADVANCE: "Faktura zaliczkowa",
    InvoiceType.PROFORMA: "Faktura pro forma",
    InvoiceType.RECEIPT: "Paragon",
}
PAYMENT_METHOD_NAMES = {
    PaymentMethod.CASH: "gotówka",
    PaymentMethod.TRANSFER: "przelew",
    PaymentMethod.CARD: "karta",
}
DISCLAIMERS = {
    InvoiceType.RECEIPT: "Dokument niefiskalny",
    InvoiceType.PROFORMA: "Pro forma nie jest fakturą VAT ani dokumentem księgowym.",
}


def get_title(invoice: Invoice) -> str:
    if invoice.type is InvoiceType.CORRECTION and invoice.base_type is InvoiceType.RECEIPT:
        return "Korekta paragonu"
    if invoice.type is InvoiceType.INVOICE and invoice.is_final:
        return "Faktura końcowa"
    return TITLES[invoice.type]


def build_header_fields(invoice: Invoice) -> list[PrintField]:
    values = {"Data wystawienia": format_date(invoice.issue_date)}
    sale_date = format_date((invoice.original or invoice).sale_date)
    if invoice.base_type is InvoiceType.ADVANCE:
        values["Data otrzymania zaliczki"] = sale_date
    elif invoice.type is not InvoiceType.PROFORMA:
        values["Data sprzedaży"] = sale_date
    return build_fields(values)


def build_party(title: str, party: Party) -> PrintParty:
    nip_lines = [f"NIP {format_nip(party.nip)}"] if party.nip else []
    return PrintParty(title=title, name=party.name, lines=party.address_lines + nip_lines)


def build_parties_block(invoice: Invoice) -> PartiesBlock:
    parties = {
        "Sprzedawca": invoice.seller,
        "Nabywca przed korektą": invoice.previous_buyer,
        "Nabywca po korekcie" if invoice.previous_buyer else "Nabywca": invoice.buyer,
    }
    return PartiesBlock(
        parties=[build_party(title, party) for title, party in parties.items() if party]
    )


def build_source_block(session: Session, invoice: Invoice) -> FieldsBlock | None:
    receipt = get_record(session, Invoice, invoice.receipt_id) if invoice.receipt_id else None
    fields = build_fields(
        {
            "Faktura do paragonu": describe_reference(receipt) if receipt else None,
            "Dotyczy dokumentu": describe_reference(invoice.original) if invoice.original else None,
            "Przyczyna korekty": invoice.correction_reason,
        }
    )
    return FieldsBlock(fields=fields) if fields else None


def get_total_amounts(invoice: Invoice) -> dict[str, Decimal]:
    """Return the closing amounts by label. The last one is the result."""
    gross, gross_before = invoice.total_gross, invoice.gross_before_correction
    if gross_before is not None:
        result_label = "Zwiększenie należności" if gross > 0 else "Zmniejszenie należności"
        return {
            "Przed korektą": gross_before,
            "Po korekcie": gross_before + gross,
            result_label if gross else "Zmiana należności": abs(gross),
        }
    if invoice.receipt_id:
        return {"Razem, zgodnie z paragonem": gross}

    corrections = invoice.paid + invoice.balance - gross
    if not invoice.is_receivable or not (corrections or invoice.paid):
        return {"Do zapłaty": gross}
    changes = {"Późniejsze korekty": corrections, "Zapłacono": invoice.paid}
    return {
        "Należność ogółem": gross,
        **{label: amount for label, amount in changes.items() if amount},
        "Do zwrotu" if invoice.balance < 0 else "Pozostało do zapłaty": abs(invoice.balance),
    }


def build_totals_block(invoice: Invoice) -> TotalsBlock:
    return build_amounts_block(get_total_amounts(invoice))


def build_payment_block(invoice: Invoice) -> FieldsBlock | None:
    if invoice.corrects_id and invoice.total_gross <= 0:
        return None
    values = {
        "Sposób płatności": PAYMENT_METHOD_NAMES[invoice.payment_method],
        "Termin płatności": format_date(invoice.due_date),
    }
    if invoice.bank_account and invoice.payment_method is PaymentMethod.TRANSFER:
        values["Numer rachunku"] = format_bank_account(invoice.bank_account)
    return FieldsBlock(title="Płatność", fields=build_fields(values))


def build_notes_block(invoice: Invoice) -> TextBlock | None:
    basis = invoice.vat_exemption_basis
    notes = [
        DISCLAIMERS.get(invoice.base_type),
        "mechanizm podzielonej płatności" if invoice.is_split_payment else None,
        f"Podstawa zwolnienia z VAT: {basis}" if basis else None,
        get_ksef_note(invoice),
        invoice.notes,
    ]
    text = "\n".join(filter(None, notes))
    return TextBlock(title="Uwagi", text=text) if text else None


def build_print_document(session: Session, invoice: Invoice) -> PrintDocument:
    is_demo = get_company(session).is_demo
    blocks: list[PrintBlock | None] = [
        build_parties_block(invoice),
        build_source_block(session, invoice),
        *build_tables(invoice),
        build_totals_block(invoice),
        build_payment_block(invoice),
        build_notes_block(invoice),
    ]
    if url := build_verification_url(session, invoice, is_demo=is_demo):
        caption = str(invoice.ksef_number)
        blocks.append(create_qr_code_block(url, heading="Sprawdź fakturę w KSeF", lines=[caption]))

    title = get_title(invoice)
    document_name = f"{title} {invoice.number or '(szkic)'}"
    draft_watermark = DRAFT_WATERMARK if invoice.is_draft else None
    return PrintDocument(
        title=title,
        subtitle=invoice.number or "Szkic, dokument niewystawiony",
        file_stem=document_name,
        header_fields=build_header_fields(invoice),
        blocks=list(filter(None, blocks)),
        footer=document_name,
        watermark=DEMO_WATERMARK if is_demo else draft_watermark,
    )
