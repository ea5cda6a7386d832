"""The security headers of HTML documents. The content security policy guards the stored session token."""

import re
from base64 import b64encode
from hashlib import sha256

from cochonnet.core.settings import Settings

_INLINE_SCRIPT = re.compile(r"<script(?![^>]*\bsrc=)[^>]*>(.*?)</script>", re.DOTALL)
_GOOGLE_SIGN_IN = "https://accounts.google.com/gsi/"
_MAP_SCRIPTS = ["https://maps.googleapis.com", "https://maps.gstatic.com", "blob:"]
_MAP_DATA = ["https://*.googleapis.com", "https://*.gstatic.com", "https://*.google.com", "data:", "blob:"]


def build_security_headers(settings: Settings, index_html: str) -> dict[str, str]:
    headers = {
        "Content-Security-Policy": _build_content_security_policy(settings, index_html),
        # The sign-in popups report back to their opener, and the Maps key is restricted by referrer.
        "Cross-Origin-Opener-Policy": "same-origin-allow-popups",
        "Referrer-Policy": "strict-origin-when-cross-origin",
        "Permissions-Policy": "camera=(), microphone=(), geolocation=(self)",
        "X-Content-Type-Options": "nosniff",
    }
    if settings.public_url.startswith("https://"):
        headers["Strict-Transport-Security"] = "max-age=31536000"
    return headers


def _build_content_security_policy(settings: Settings, index_html: str) -> str:
    script_hashes = [
        f"'sha256-{b64encode(sha256(script.encode()).digest()).decode()}'"
        for script in _INLINE_SCRIPT.findall(index_html)
    ]
    # Safari before 15.4 does not count WebSockets as 'self'.
    socket_origin = settings.public_url.replace("http", "ws", 1)
    directives = {
        "default-src": ["'self'"],
        "script-src": [
            "'self'",
            "'wasm-unsafe-eval'",
            *script_hashes,
            *_MAP_SCRIPTS,
            f"{_GOOGLE_SIGN_IN}client",
        ],
        # React Native for Web and Google Maps insert style elements at run time.
        "style-src": ["'self'", "'unsafe-inline'", "https://fonts.googleapis.com", f"{_GOOGLE_SIGN_IN}style"],
        "font-src": ["'self'", "https://fonts.gstatic.com"],
        "img-src": ["'self'", *_MAP_DATA, "https://*.googleusercontent.com", *settings.web_extra_origins],
        "connect-src": ["'self'", socket_origin, *_MAP_DATA, *settings.web_extra_origins],
        "worker-src": ["'self'", "blob:"],
        "frame-src": ["https://*.google.com"],
        "object-src": ["'none'"],
        "base-uri": ["'none'"],
        "form-action": ["'self'"],
        "frame-ancestors": ["'none'"],
    }
    return "; ".join(" ".join([name, *sources]) for name, sources in directives.items())
