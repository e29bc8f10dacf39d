"""Sales, cost, turnover, service and settlement reports."""
