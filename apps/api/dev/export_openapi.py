"""Write apps/api/openapi.json, from which the app's types are generated."""

import json
from pathlib import Path

from cochonnet.app import create_app
from dev.settings import DevSettings

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi() -> str:
    return json.dumps(create_app(DevSettings()).openapi(), indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
