from typing import Any, Generic, TypeVar

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from fastapi.openapi.constants import REF_TEMPLATE
from pydantic import ValidationError

from cochonnet.modules.map_query.schemas import MapQuery

QueryT = TypeVar("QueryT", bound=MapQuery)


class MapQueryParser(Generic[QueryT]):
    """Validates the query string with `model`, and describes it for the route's `openapi_extra`.

    FastAPI's `Query()` inspects every annotation on every request: a quarter of a city query's profile.
    """

    def __init__(self, model: type[QueryT]) -> None:
        self._model = model
        schema = model.model_json_schema(ref_template=REF_TEMPLATE)
        fields: dict[str, Any] = schema["properties"]
        self._list_names = {name for name, field in fields.items() if field.get("type") == "array"}
        self.openapi_extra = {
            "parameters": [
                {
                    "name": name,
                    "in": "query",
                    "required": name in schema["required"],
                    "schema": field,
                    **({"description": field["description"]} if "description" in field else {}),
                }
                for name, field in fields.items()
            ]
        }

    def parse_query(self, request: Request) -> QueryT:
        parameters = request.query_params
        values = {
            name: parameters.getlist(name) if name in self._list_names else value
            for name, value in parameters.items()
        }
        try:
            return self._model.model_validate(values)
        except ValidationError as error:
            raise RequestValidationError(
                [{**item, "loc": ("query", *item["loc"])} for item in error.errors()]
            ) from error
