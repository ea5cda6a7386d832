"""Write apps/api/openapi.json, from which the app's types are generated."""

import json
from pathlib import Path

from cochonnet.app import create_app
from cochonnet.modules.auth.service import IdentityServices
from dev.settings import DevSettings

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi() -> str:
    app = create_app(DevSettings(), IdentityServices(jwks_clients={}))
    return json.dumps(app.openapi(), indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
