from serwo.catalog.schemas import ProductResponse
from serwo.core.fields import LongText
from serwo.core.schemas import ApiModel
from serwo.devices.schemas import DeviceResponse
from serwo.orders.schemas import OrderSummary


class BarcodeQuery(ApiModel):
    # A QR code can be much longer than any stored code.
    code: LongText


class BarcodeMatches(ApiModel):
    products: list[ProductResponse]
    devices: list[DeviceResponse]
    orders: list[OrderSummary]
