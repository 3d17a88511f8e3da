"""The page and assets that a recipient opens in a browser."""
