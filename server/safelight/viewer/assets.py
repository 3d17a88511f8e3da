from pathlib import Path

from fastapi import Response
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.staticfiles import StaticFiles
from starlette.types import ASGIApp, Scope


class ViewerFiles(StaticFiles):
    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        # Vite puts a content hash in the name of every file in assets/.
        is_hashed = Path(path).parent == Path("assets")
        response.headers["Cache-Control"] = (
            "public, max-age=31536000, immutable" if is_hashed else "no-cache"
        )
        return response


def create_assets_app(viewer_directory: Path) -> ASGIApp:
    """Compress these files only: ciphertext is incompressible."""
    return GZipMiddleware(ViewerFiles(directory=viewer_directory, check_dir=False), compresslevel=6)
