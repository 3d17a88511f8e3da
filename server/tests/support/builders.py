MULTIPART_CONTENT_TYPE = "multipart/form-data; boundary=test-boundary"


def build_card(**overrides: object) -> dict[str, object]:
    return {
        "sport": "hike",
        "date": "2026-09-26",
        "place": "Malbun",
        "distanceM": 13_400,
        "durationS": 17_520,
        "ascentM": 912,
        "routeSvgPath": "M0 0L400 120L1000 1000",
        "units": "km",
        **overrides,
    }


def build_multipart_body(content: bytes, field_name: str = "file") -> bytes:
    header = (
        "--test-boundary\r\n"
        f'Content-Disposition: form-data; name="{field_name}"; filename="object"\r\n'
        "Content-Type: application/octet-stream\r\n\r\n"
    )
    return header.encode() + content + b"\r\n--test-boundary--\r\n"
