"""CSV and XLSX imports."""
