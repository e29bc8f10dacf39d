"""The company's users, as the owner manages them."""
