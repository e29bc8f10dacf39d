from pydantic import Field

from serwo.core.fields import DateInput
from serwo.core.pagination import PageQuery
from serwo.devices.schemas import DeviceResponse


class DueDeviceQuery(PageQuery):
    date_to: DateInput | None = Field(
        default=None, description="The latest service date. Defaults to 30 days from today."
    )


class DueDevice(DeviceResponse):
    customer_phone: str | None
    customer_email: str | None
