"""The stored PDF attachment of an e-mail. Every delivery attempt sends the same bytes."""

from dataclasses import dataclass
from pathlib import Path

from serwo.core.files import get_company_directory, open_atomic_file
from serwo.messages.models import Message


@dataclass(frozen=True)
class PdfAttachment:
    file_name: str
    content: bytes


def get_attachment_path(message: Message) -> Path:
    return get_company_directory(message.company_id) / "attachments" / f"{message.id}.pdf"


def store_attachment(message: Message, attachment: PdfAttachment) -> None:
    with open_atomic_file(get_attachment_path(message)) as output_file:
        output_file.write(attachment.content)
    message.attachment_name = attachment.file_name
