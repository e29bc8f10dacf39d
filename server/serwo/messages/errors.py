from serwo.messages.models import MessageFailureCode


class DeliveryError(Exception):
    """The SMTP server or the SMS gateway did not accept a message.

    `detail` is logged, so it must not quote the recipient or the server's reply.
    """

    def __init__(self, failure_code: MessageFailureCode, detail: str) -> None:
        super().__init__(f"{failure_code}: {detail}")
        self.failure_code = failure_code
