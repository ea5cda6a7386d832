"""Helpers for responses whose JSON PostgreSQL builds, which skips per-row work in Python."""

from collections.abc import Iterable
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Label, SQLColumnExpression, Subquery, Text, cast, func, literal_column


def label_in_camel_case(**columns: SQLColumnExpression[Any]) -> list[Label[Any]]:
    return [column.label(to_camel(name)) for name, column in columns.items()]


def serialize_row(rows: Subquery) -> ColumnElement[str]:
    """Return the SQL expression for a row of `rows` as a JSON object, keyed by column label."""
    return cast(func.row_to_json(rows.table_valued()), Text)


def serialize_rows(rows: Subquery) -> ColumnElement[str]:
    """Return the SQL aggregate of comma-separated JSON objects: an empty string for no rows."""
    return func.coalesce(func.string_agg(serialize_row(rows), literal_column("','")), literal_column("''"))


def join_json_array(fragments: Iterable[str]) -> str:
    """Wrap already serialized JSON values in an array, skipping empty fragments."""
    return f"[{','.join(filter(None, fragments))}]"
