from collections.abc import Sequence
from typing import Any

from fastapi import FastAPI
from fastapi.openapi.constants import REF_TEMPLATE
from pydantic import BaseModel
from pydantic.json_schema import JsonSchemaMode, models_json_schema


def add_openapi_components(app: FastAPI, models: Sequence[tuple[type[BaseModel], JsonSchemaMode]]) -> None:
    """Add schemas that no route has as its model, such as WebSocket messages, to the OpenAPI document."""
    generate_document = app.openapi

    def generate_extended_document() -> dict[str, Any]:
        document = generate_document()
        _, definitions = models_json_schema(models, ref_template=REF_TEMPLATE)
        document["components"]["schemas"] |= definitions["$defs"]
        return document

    app.openapi = generate_extended_document  # type: ignore[method-assign]  # FastAPI's documented hook
