"""Reads export files back, independently of the code that writes them."""

import csv
from collections import defaultdict
from decimal import Decimal
from io import BytesIO, StringIO
from zipfile import ZipFile

from tests.support.xml import parse_xml, read_rows

JPK_FA_FIELDS = {
    "23": ("P_13_1", "P_14_1"),
    "8": ("P_13_2", "P_14_2"),
    "5": ("P_13_3", "P_14_3"),
    "0": ("P_13_6", None),
    "zw": ("P_13_7", None),
}
JPK_V7_FIELDS = {
    "23": ("K_19", "K_20"),
    "8": ("K_17", "K_18"),
    "5": ("K_15", "K_16"),
    "0": ("K_13", None),
    "zw": ("K_10", None),
}
CSV_FIELDS = {
    "23": ("Netto 23%", "VAT 23%"),
    "8": ("Netto 8%", "VAT 8%"),
    "5": ("Netto 5%", "VAT 5%"),
    "0": ("Netto 0%", None),
    "zw": ("Netto zw", None),
}


def parse_csv(content):
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"), newline=""), delimiter=";"))


def parse_zip(content):
    with ZipFile(BytesIO(content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def parse_epp_sections(content):
    """Return each section's label and records."""
    sections = [text.split("\r\n") for text in content.decode("cp1250").split("\r\n\r\n") if text]
    return [(label, list(csv.reader(lines))) for label, *lines in sections]


def parse_epp_documents(content):
    """Return each document's header, by 1-based field number, and its VAT rows."""
    records = [records for _, records in parse_epp_sections(content)[1:-2]]
    return [
        (dict(enumerate(header, start=1)), vat_rows)
        for (header,), vat_rows in zip(records[::2], records[1::2], strict=True)
    ]


def parse_symfonia(content):
    """Return the root block. A field is a string, and nested blocks are a list."""
    stack = [defaultdict(list)]
    for line in content.decode("cp1250").splitlines():
        if line == "}":
            stack.pop()
        elif line.endswith("{"):
            stack[-1][line[:-1]].append(block := defaultdict(list))
            stack.append(block)
        else:
            key, value = line.split(" =", 1)
            stack[-1][key] = value
    (root,) = stack
    return root


def extract_rate_amounts(rows, rate_fields):
    for row in rows:
        for vat_rate, (net_name, vat_name) in rate_fields.items():
            yield vat_rate, row.get(net_name) or 0, row.get(vat_name) or 0


def read_children(element):
    return {child.tag: child.text for child in element}


def read_jpk_fa_sales(content):
    rows = map(read_children, parse_xml(content).iterfind("Faktura"))
    return extract_rate_amounts(rows, JPK_FA_FIELDS)


def read_ksef_zip_sales(content):
    rows = [read_children(parse_xml(file).find("Fa")) for file in parse_zip(content).values()]
    return extract_rate_amounts(rows, {**JPK_FA_FIELDS, "0": ("P_13_6_1", None)})


def read_jpk_v7_sales(content):
    elements = parse_xml(content).xpath("//SprzedazWiersz[not(TypDokumentu='FP')]")
    return extract_rate_amounts(map(read_children, elements), JPK_V7_FIELDS)


def read_csv_sales(content):
    rows = [row for row in parse_csv(content) if row["Rejestr"] == "sprzedaż"]
    rows = [{name: text.replace(",", ".") for name, text in row.items()} for row in rows]
    return extract_rate_amounts(rows, CSV_FIELDS)


def read_epp_sales(content):
    for header, vat_rows in parse_epp_documents(content):
        if header[1] in ("FS", "KFS", "PA"):
            yield from ((vat_rate, net, vat) for vat_rate, _, net, vat, _ in vat_rows)


def read_optima_sales(content):
    path = ".//REJESTR_SPRZEDAZY_VAT/POZYCJE/POZYCJA"
    rows = read_rows(parse_xml(content), path, "STATUS_VAT", "STAWKA_VAT", "NETTO", "VAT")
    for status, vat_rate, net, vat in rows:
        yield "zw" if status == "zwolniona" else vat_rate, net, vat


def read_symfonia_sales(content):
    for document in parse_symfonia(content)["dokument"]:
        if document["rodzaj_dok"] == "sprzedaży":
            for row in document["rejestr"]:
                yield "zw" if row["stawka"] == "-1" else row["stawka"], row["netto"], row["vat"]


SALES_READERS = {
    "JPK_FA": read_jpk_fa_sales,
    "ksef_zip": read_ksef_zip_sales,
    "JPK_V7": read_jpk_v7_sales,
    "csv_generic": read_csv_sales,
    "insert_epp": read_epp_sales,
    "comarch_optima": read_optima_sales,
    "symfonia": read_symfonia_sales,
}


def sum_by_rate(rate_amounts):
    """Sum triples of rate, net and VAT. The result omits sums of zero."""
    totals = defaultdict(Decimal)
    for vat_rate, net, vat in rate_amounts:
        totals[vat_rate, "net"] += Decimal(net)
        totals[vat_rate, "vat"] += Decimal(vat)
    return {key: total for key, total in totals.items() if total}
