"""Service orders with their lines, status history, photos and signature."""
