from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, computed_field

from serwo.contracts.schemas import CounterPriceResponse
from serwo.core.error_handlers import Refusal
from serwo.core.fields import Money
from serwo.core.money import VatRate, round_money
from serwo.core.priced_lines import PricedLineResponse
from serwo.core.schemas import ApiModel, RequestModel
from serwo.invoices.schemas import InvoiceReference


class BillingMonthRequest(RequestModel):
    month: Annotated[str, StringConstraints(pattern=r"^2[01][0-9]{2}-(0[1-9]|1[0-2])$")]

    @property
    def month_start(self) -> date:
        return date.fromisoformat(f"{self.month}-01")


class BillingRunRequest(BillingMonthRequest):
    dry_run: bool = False
    contract_id: UUID | None = Field(default=None, description="Limits the run to one contract.")
    allow_missing_readings: bool = Field(
        default=False,
        description="Bill a contract that lacks a reading. That usage goes on a later invoice.",
    )


class BillingSkipCode(StrEnum):
    ALREADY_BILLED = "already_billed"
    ARCHIVED = "archived"
    MISSING_READINGS = "missing_readings"
    NOTHING_TO_BILL = "nothing_to_bill"
    AMOUNT_TOO_LARGE = "amount_too_large"


class FeeCharge(ApiModel):
    """The share of `monthlyNet` for the days of one calendar month."""

    date_from: date
    date_to: date
    monthly_net: Money
    net: Money
    vat_rate: VatRate


class CounterUsage(CounterPriceResponse):
    read_from: date = Field(description="The date of the reading that precedes the usage.")
    read_to: date
    last_value: int = Field(description="The reading of `readTo`.")
    unit_count: int
    allowance: int = Field(description="`includedUnits` for the days that the usage spans.")

    @property
    def excess_count(self) -> int:
        return max(self.unit_count - self.allowance, 0)

    @computed_field
    def net(self) -> Money:
        return round_money(self.excess_count * self.unit_net)


class ReadingKind(StrEnum):
    OPENING = "opening"
    MONTHLY = "monthly"
    # No later invoice would bill the counter, so `allowMissingReadings` does not waive it.
    CLOSING = "closing"


class MissingReading(CounterPriceResponse):
    kind: ReadingKind
    reading_date: date


class BillingItem(ApiModel):
    contract_id: UUID
    contract_title: str
    customer_id: UUID
    customer_name: str
    date_from: date
    date_to: date
    missing_readings: list[MissingReading]


class BillingInvoice(BillingItem):
    id: UUID | None = Field(description="The draft's id. Null in a dry run.")
    fees: list[FeeCharge]
    usages: list[CounterUsage]
    lines: list[PricedLineResponse]
    total_net: Money
    total_vat: Money
    total_gross: Money


class SkippedContract(BillingItem):
    code: BillingSkipCode
    invoice: InvoiceReference | None = Field(default=None, description="Set if already billed.")


class BillingRun(ApiModel):
    invoices: list[BillingInvoice]
    skipped_contracts: list[SkippedContract]


class RefusedDraft(ApiModel):
    id: UUID
    customer_name: str | None
    error: Refusal


class BillingIssueResult(ApiModel):
    invoices: list[InvoiceReference]
    refused_drafts: list[RefusedDraft]
