import subprocess
import sys


def test_api_starts_without_rarely_used_libraries():
    program = "import sys, serwo.main; print(*sys.modules)"

    module_names = set(subprocess.check_output([sys.executable, "-c", program], text=True).split())

    assert module_names & {"openpyxl", "reportlab"} == set()
