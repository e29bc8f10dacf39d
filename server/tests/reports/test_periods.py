from datetime import date

import pytest

from serwo.core.periods import Period
from serwo.reports.periods import get_previous_period, get_trailing_year
from tests.factories.reports import get_report, read_columns, request_report
from tests.support.api import read_field_errors


def parse_period(text):
    return Period(*map(date.fromisoformat, text.split("/")))


@pytest.mark.parametrize(
    ("period", "expected_period"),
    [
        ("2027-03-01/2027-03-31", "2027-02-01/2027-02-28"),
        ("2027-01-01/2027-03-31", "2026-10-01/2026-12-31"),
        ("2028-01-01/2028-12-31", "2027-01-01/2027-12-31"),
        ("2027-03-01/2027-03-10", "2027-02-19/2027-02-28"),
    ],
)
def test_previous_period_has_same_length(period, expected_period):
    assert get_previous_period(parse_period(period)) == parse_period(expected_period)


@pytest.mark.parametrize("period", ["2026-01-09/2027-01-08", "2027-03-01/2028-02-29"])
def test_trailing_year_ends_on_given_day(period):
    expected_period = parse_period(period)

    assert get_trailing_year(expected_period.date_to) == expected_period


def test_weeks_start_on_monday_and_stay_within_period(owner_client):
    report = get_report(owner_client, "sales", "2027-01-01", "2027-01-15")

    assert read_columns(report["series"], "dateFrom", "dateTo") == [
        ("2027-01-01", "2027-01-03"),
        ("2027-01-04", "2027-01-10"),
        ("2027-01-11", "2027-01-15"),
    ]


@pytest.mark.parametrize(
    ("date_to", "expected_series"),
    [("2027-01-07", ("day", 7)), ("2027-12-31", ("month", 12)), ("2029-12-31", ("year", 3))],
)
def test_default_interval_suits_period(owner_client, date_to, expected_series):
    report = get_report(owner_client, "sales", "2027-01-01", date_to)

    assert (report["interval"], len(report["series"])) == expected_series


def test_reversed_period_is_refused(owner_client):
    response = request_report(owner_client, "sales", "2027-01-02", "2027-01-01")

    assert read_field_errors(response) == {"dateTo": "end_before_start"}


def test_interval_with_too_many_points_is_refused(owner_client):
    response = request_report(owner_client, "sales", "2020-01-01", interval="day")

    assert read_field_errors(response) == {"interval": "too_small"}
