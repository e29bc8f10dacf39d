from collections.abc import Iterable
from typing import BinaryIO


def write_windows_lines(output_file: BinaryIO, lines: Iterable[str]) -> None:
    """Write `lines` as Windows-1250 with CRLF. A character outside the code page becomes "?"."""
    output_file.writelines(f"{line}\r\n".encode("cp1250", errors="replace") for line in lines)
