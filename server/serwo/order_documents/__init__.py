"""What an order prints: the intake receipt, the device label and the service report."""
