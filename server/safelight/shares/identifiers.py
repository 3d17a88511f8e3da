import hashlib
import secrets

# 128 bits in unpadded base64url. No match can contain a path separator or a dot.
ID_EXPRESSION = r"[A-Za-z0-9_-]{22}"
ID_PATTERN = f"^{ID_EXPRESSION}$"


def generate_id() -> str:
    return secrets.token_urlsafe(16)


def generate_owner_secret() -> str:
    return secrets.token_urlsafe(32)


def hash_owner_secret(owner_secret: str) -> str:
    """Return the SHA-256 digest. A 256-bit random secret needs no salt or key stretching."""
    return hashlib.sha256(owner_secret.encode()).hexdigest()


def verify_owner_secret(owner_secret: str, expected_hash: str) -> bool:
    return secrets.compare_digest(hash_owner_secret(owner_secret), expected_hash)
