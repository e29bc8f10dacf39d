"""Streams an XML document or lines of text to a file."""

from collections.abc import Iterable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from typing import BinaryIO

from serwo.invoices.ksef.tax_xml import Elements, render_document_start, render_elements


@dataclass(frozen=True)
class XmlWriter:
    output_file: BinaryIO

    def write_elements(self, elements: Elements) -> None:
        self.output_file.write(render_elements(elements).encode())

    @contextmanager
    def open_element(self, name: str) -> Iterator[None]:
        self.output_file.write(f"<{name}>\n".encode())
        yield
        self.output_file.write(f"</{name}>\n".encode())


@contextmanager
def open_xml_document(
    output_file: BinaryIO, root_name: str, namespaces: Mapping[str, str], *, is_test: bool
) -> Iterator[XmlWriter]:
    output_file.write(render_document_start(root_name, namespaces, is_test=is_test).encode())
    yield XmlWriter(output_file)
    output_file.write(f"</{root_name}>\n".encode())


def write_windows_lines(output_file: BinaryIO, lines: Iterable[str]) -> None:
    """Write `lines` as Windows-1250 with CRLF. A character outside the code page becomes "?"."""
    output_file.writelines(f"{line}\r\n".encode("cp1250", errors="replace") for line in lines)
