"""What the monthly fee of one contract charges for one period."""

from collections.abc import Sequence

from serwo.billing.periods import prorate_by_days
from serwo.billing.schemas import FeeCharge
from serwo.contracts.models import Contract, ContractPastFee
from serwo.contracts.past_fees import get_fee
from serwo.core.money import VatRate, round_money
from serwo.core.periods import Period
from serwo.reports.periods import Interval, split_period


def calculate_fees(
    contract: Contract,
    period: Period,
    past_fees: Sequence[ContractPastFee],
    default_vat_rate: VatRate,
) -> list[FeeCharge]:
    """Return one charge for each calendar month of `period`."""
    charges = []
    for subperiod in split_period(period, Interval.MONTH):
        fee = get_fee(contract, past_fees, subperiod.date_from)
        charges.append(
            FeeCharge(
                **vars(subperiod),
                monthly_net=fee.monthly_net,
                net=round_money(prorate_by_days(fee.monthly_net, subperiod)),
                vat_rate=fee.vat_rate or default_vat_rate,
            )
        )
    return charges
