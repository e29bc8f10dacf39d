"""Invariants over seeded random documents."""

from collections import Counter
from decimal import Decimal
from random import Random

import pytest
from hypothesis import given, settings, strategies

from serwo.core.money import GROSZ, Amounts, VatRate
from serwo.invoices.totals import split_advance, sum_gross
from tests.factories.invoices import (
    build_corrected_line,
    create_issued_advance,
    create_issued_correction,
    create_issued_invoice,
    create_issued_order_invoice,
    get_invoice,
)
from tests.factories.orders import create_order

SEEDED_CASES = [(seed, "net" if seed % 2 else "gross") for seed in range(12)]


def generate_line(random, price_mode):
    return {
        "name": "Pozycja",
        "qty": str(Decimal(random.randint(1, 20_000)) / 1000),
        f"unit{price_mode.title()}": str(Decimal(random.randint(1, 5_000_000)) / 10_000),
        "vatRate": random.choice(list(VatRate)),
    }


def generate_lines(random, price_mode):
    return [generate_line(random, price_mode) for _ in range(random.randint(1, 8))]


def generate_amount(random, maximum):
    return random.randint(1, int(maximum / GROSZ)) * GROSZ


def sum_nonzero_amounts(rows):
    sums = Counter()
    for row in rows:
        sums.update(
            {(row["vatRate"], name): Decimal(row[name]) for name in ("net", "vat", "gross")}
        )
    return {key: amount for key, amount in sums.items() if amount}


def sum_rate_totals(documents):
    return sum_nonzero_amounts(row for document in documents for row in document["rateTotals"])


@pytest.mark.parametrize(("seed", "price_mode"), SEEDED_CASES)
def test_invoice_corrected_to_zero_leaves_zero_per_rate(client, seed, price_mode):
    random = Random(seed)
    lines = generate_lines(random, price_mode)
    invoice = create_issued_invoice(client, priceMode=price_mode, lines=lines)
    documents = [invoice]

    for _ in range(random.randint(0, 4)):
        current_lines = get_invoice(client, invoice)["currentLines"]
        changes = [
            build_corrected_line(line, **generate_line(random, price_mode))
            for line in random.sample(current_lines, random.randint(1, len(current_lines)))
        ]
        changes += [generate_line(random, price_mode)] * random.randint(0, 1)
        documents.append(create_issued_correction(client, invoice, lines=changes))
    current_lines = get_invoice(client, invoice)["currentLines"]
    changes = [build_corrected_line(line, qty="0") for line in current_lines]
    documents.append(create_issued_correction(client, invoice, lines=changes))

    assert sum_rate_totals(documents) == {}
    assert get_invoice(client, invoice)["balance"] == "0.00"


@pytest.mark.parametrize(("seed", "price_mode"), SEEDED_CASES)
def test_advances_and_final_invoice_equal_order_per_rate(client, seed, price_mode):
    random = Random(seed)
    lines = [{"kind": "labour", **line} for line in generate_lines(random, price_mode)]
    order = create_order(client, priceMode=price_mode, lines=lines)
    remaining_gross = Decimal(order["totalGross"])
    documents = []

    for _ in range(random.randint(1, 3)):
        gross, corrected_gross = (generate_amount(random, remaining_gross) for _ in range(2))
        advance = create_issued_advance(client, order, str(gross))
        documents.append(advance)
        if random.random() < 0.5:
            gross = random.choice([corrected_gross, corrected_gross, 0])
            documents.append(create_issued_correction(client, advance, advanceGross=str(gross)))
        remaining_gross -= gross
    documents.append(create_issued_order_invoice(client, order))

    assert sum_rate_totals(documents) == sum_nonzero_amounts(order["lines"])


@settings(derandomize=True, database=None, deadline=None, max_examples=300)
@given(
    grosze=strategies.dictionaries(
        strategies.sampled_from(VatRate), strategies.integers(1, 10**9), min_size=1
    ),
    data=strategies.data(),
)
def test_advance_shares_add_up_and_fit_their_rates(grosze, data):
    available = {vat_rate: Amounts(count * GROSZ) for vat_rate, count in grosze.items()}
    gross = data.draw(strategies.integers(1, sum(grosze.values()))) * GROSZ

    shares = split_advance(gross, available)

    assert sum_gross(shares) == gross
    assert all(0 < share.gross <= available[rate].gross for rate, share in shares.items())
