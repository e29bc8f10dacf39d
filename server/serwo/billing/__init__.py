"""Monthly invoices for contracts: the fee and the counter usage."""
