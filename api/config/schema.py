from typing import Any

ERROR_SCHEMA = {
    "type": "object",
    "properties": {
        "code": {"type": "string"},
        "detail": {"type": "string"},
        "fields": {"type": "object", "additionalProperties": {"type": "array", "items": {"type": "string"}}},
    },
    "required": ["code", "detail"],
}
ERROR_RESPONSE = {
    "description": "The request failed. `fields` is present for a validation error.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}},
}


def add_error_responses(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Document the error body on every operation (a drf-spectacular postprocessing hook)."""
    result["components"].setdefault("schemas", {})["Error"] = ERROR_SCHEMA
    result["components"]["responses"] = {"Error": ERROR_RESPONSE}
    for path_item in result["paths"].values():
        for operation in path_item.values():
            for status_range in ("4XX", "5XX"):
                operation["responses"][status_range] = {"$ref": "#/components/responses/Error"}
    return result
