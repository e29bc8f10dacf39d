from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, PlainSerializer, ValidationInfo, field_validator

from serwo.core.fields import DateInput, DecimalSchema, Money, Percent, Quantity, create_field_error
from serwo.core.money import ZERO, VatRate
from serwo.core.pagination import PageQuery
from serwo.core.periods import Period
from serwo.core.schemas import ApiModel
from serwo.orders.models import OrderLocation
from serwo.payments.schemas import BalanceAmounts
from serwo.reports.periods import Interval, ReportPeriods, build_report_periods


class ReportName(StrEnum):
    SALES = "sales"
    COSTS = "costs"
    CUSTOMER_TURNOVER = "customer-turnover"
    SERVICE_WORK = "service-work"
    TECHNICIAN_SETTLEMENT = "technician-settlement"
    SERVICE_RESULT = "service-result"


# An amount with two decimals or a count with none, as the report's `unit` says.
ReportValue = Annotated[Decimal, PlainSerializer(str, when_used="json"), DecimalSchema]


class PeriodQuery(ApiModel):
    date_from: DateInput
    date_to: DateInput

    @field_validator("date_to")
    @classmethod
    def check_date_order(cls, date_to: date, info: ValidationInfo) -> date:
        if date_to < info.data.get("date_from", date_to):
            raise create_field_error("end_before_start")
        return date_to

    @property
    def period(self) -> Period:
        return Period(self.date_from, self.date_to)


class ReportQuery(PeriodQuery):
    interval: Interval | None = Field(
        default=None, description="The step of the series. The default suits the period's length."
    )

    @property
    def periods(self) -> ReportPeriods:
        return build_report_periods(self.period, self.interval)


class TurnoverQuery(ReportQuery):
    limit: Annotated[int, Field(ge=1, le=500)] = 100


class SettlementOrderQuery(PeriodQuery, PageQuery):
    technician_id: UUID


class ReportUnit(StrEnum):
    MONEY = "money"
    COUNT = "count"


class Headline(ApiModel):
    value: ReportValue
    previous_value: ReportValue
    change_pct: Percent | None = Field(description="Null if the previous value is 0.")
    previous_date_from: date
    previous_date_to: date


class DateRange(ApiModel):
    date_from: date
    date_to: date


class SeriesPoint(DateRange):
    value: ReportValue


class Report(DateRange):
    unit: ReportUnit
    headline: Headline
    interval: Interval
    series: list[SeriesPoint] = Field(description="The headline value per subperiod, with zeros.")


class SalesTotals(ApiModel):
    document_count: int = 0
    net: Money = ZERO
    vat: Money = ZERO
    gross: Money = ZERO


class SalesRow(SalesTotals, DateRange):
    pass


class VatRateSales(ApiModel):
    vat_rate: VatRate
    net: Money
    vat: Money
    gross: Money


class SalesReport(Report):
    rows: list[SalesRow]
    totals: SalesTotals
    rate_totals: list[VatRateSales]


class TurnoverRow(SalesTotals):
    customer_id: UUID | None = Field(description="Null for receipts that have no customer.")
    customer_name: str | None
    share_pct: Percent | None = Field(description="Of the total net. Null if that is 0.")


class TurnoverReport(Report):
    rows: list[TurnoverRow]
    remainder: SalesTotals | None = Field(description="The sum of the rows beyond `limit`.")
    totals: SalesTotals


class CostKind(StrEnum):
    PARTS = "parts"
    PAYABLES = "payables"


class CostRow(ApiModel):
    kind: CostKind
    category: str | None = Field(description="Null on the row of issued parts.")
    total_cost: Money


class CostTotals(ApiModel):
    parts_cost: Money = ZERO
    payables_cost: Money = ZERO
    total_cost: Money = ZERO


class CostsReport(Report):
    rows: list[CostRow]
    totals: CostTotals


class WorkAmounts(ApiModel):
    opened_count: int = 0
    closed_count: int = 0
    labour_net: Money = ZERO
    parts_net: Money = ZERO


class WorkTotals(WorkAmounts):
    average_turnaround_days: Quantity | None = Field(description="From opening to handover.")


class LocationWork(WorkTotals):
    location: OrderLocation


class WorkRow(LocationWork):
    technician_id: UUID | None
    technician_name: str | None


class ServiceWorkReport(Report):
    rows: list[WorkRow]
    totals: WorkTotals
    location_totals: list[LocationWork]


class SettlementTotals(ApiModel):
    order_count: int = 0
    labour_net: Money = ZERO
    commission_amount: Money = ZERO


class SettlementRow(SettlementTotals):
    technician_id: UUID
    technician_name: str
    commission_pct: Percent | None = Field(description="Null if the orders have different rates.")


class SettlementReport(Report):
    rows: list[SettlementRow]
    totals: SettlementTotals


class SettlementOrder(ApiModel):
    id: UUID
    number: str
    customer_name: str
    closed_at: datetime
    labour_net: Money
    commission_pct: Percent
    commission_amount: Money


class ResultTotals(CostTotals):
    sales_net: Money = ZERO
    commission_amount: Money = ZERO
    result: Money = ZERO


class ResultRow(ResultTotals, DateRange):
    pass


class ServiceResultReport(Report):
    rows: list[ResultRow]
    totals: ResultTotals


class CustomerFinancials(BalanceAmounts):
    trailing_year_net: Money = Field(description="Net sales of the 12 months that end today.")
