"""Starlette's static files, with precompressed variants and cache headers."""

import os
import re
from mimetypes import guess_type
from pathlib import Path

from starlette.datastructures import Headers
from starlette.responses import Response
from starlette.staticfiles import PathLike, StaticFiles
from starlette.types import Scope

_ENCODING_SUFFIXES = {"br": ".br", "gzip": ".gz"}
# Expo puts a digest of the content in the name of every bundle and asset.
_CONTENT_DIGEST = re.compile(r"[.-][0-9a-f]{32}[.@]")


class PrecompressedFiles(StaticFiles):
    def file_response(
        self, full_path: PathLike, stat_result: os.stat_result, scope: Scope, status_code: int = 200
    ) -> Response:
        path = Path(full_path)
        is_immutable = _CONTENT_DIGEST.search(path.name)
        headers = {
            "Content-Type": guess_type(path)[0] or "application/octet-stream",
            "Cache-Control": "public, max-age=31536000, immutable" if is_immutable else "no-cache",
            "Vary": "Accept-Encoding",
            "X-Content-Type-Options": "nosniff",
        }
        accepted_encodings = [
            item.strip() for item in Headers(scope=scope).get("accept-encoding", "").split(",")
        ]
        for encoding, suffix in _ENCODING_SUFFIXES.items():
            compressed_path = path.with_name(path.name + suffix)
            if encoding in accepted_encodings and compressed_path.is_file():
                path, stat_result = compressed_path, compressed_path.stat()
                headers["Content-Encoding"] = encoding
                break
        response = super().file_response(path, stat_result, scope, status_code)
        response.headers.update(headers)
        return response
