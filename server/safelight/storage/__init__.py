"""Storage of encrypted objects on disk or in an S3 bucket."""
