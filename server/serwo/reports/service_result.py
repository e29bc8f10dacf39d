"""The result of the whole service: net sales - costs - commissions."""

from sqlalchemy.orm import Session

from serwo.reports.aggregation import build_report_fields, sum_fields
from serwo.reports.costs import sum_costs_by_period
from serwo.reports.periods import ReportPeriods
from serwo.reports.sales import sum_sales_by_period
from serwo.reports.schemas import ResultRow, ResultTotals, ServiceResultReport
from serwo.reports.settlement import calculate_commissions, sum_commissions_by_period


def build_service_result_report(session: Session, *, periods: ReportPeriods) -> ServiceResultReport:
    sales = sum_sales_by_period(session, periods.compared)
    costs = sum_costs_by_period(session, periods.compared)
    commissions = sum_commissions_by_period(calculate_commissions(session, periods))
    results = {
        period: sales[period].net - costs[period].total_cost - commissions[period]
        for period in periods.compared
    }
    rows = [
        ResultRow(
            **vars(period),
            **dict(costs[period]),
            sales_net=sales[period].net,
            commission_amount=commissions[period],
            result=results[period],
        )
        for period in periods.subperiods
    ]
    return ServiceResultReport(
        **build_report_fields(periods, results), rows=rows, totals=sum_fields(ResultTotals, rows)
    )
