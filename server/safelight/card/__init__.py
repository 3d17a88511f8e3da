"""The link preview card, as text and as a PNG."""
