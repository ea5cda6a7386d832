from collections.abc import Sequence
from typing import Any

from fastapi import FastAPI
from pydantic import BaseModel
from pydantic.json_schema import JsonSchemaMode


def add_openapi_components(app: FastAPI, models: Sequence[tuple[type[BaseModel], JsonSchemaMode]]) -> None:
    """Add schemas that no HTTP route refers to, such as WebSocket messages, to the OpenAPI document."""
    generate_document = app.openapi

    def generate_extended_document() -> dict[str, Any]:
        document = generate_document()
        for model, mode in models:
            document["components"]["schemas"][model.__name__] = model.model_json_schema(mode=mode)
        return document

    app.openapi = generate_extended_document  # type: ignore[method-assign]  # FastAPI's documented hook
