"""The lifecycle of a share, from its draft to its deletion."""
