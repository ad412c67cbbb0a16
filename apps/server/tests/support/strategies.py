"""Hypothesis strategies for the OpenAPI document's schemas: mostly valid, with invalid values mixed in."""

import string

from hypothesis import strategies as st

from gantry.auth.schemas import PRINTABLE_ASCII
from tests.support.operations import OPENAPI

INVALID_VALUES = st.sampled_from(
    [
        *(None, True, [], {}, [[]], [None]),
        *(float("nan"), float("inf"), -1, 1e308, 2**63, 10**400),
        *("", " ", "\x00", "\ud800", "a\udfffb", "%_\\", "a/b", "x" * 5_000, "🚧" * 256),
        *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59.999999-23:59", "2024-02-30T00:00:00Z", "2024-01-01"),
    ]
)
TIMESTAMPS = st.sampled_from(
    ["1970-01-01T00:00:00Z", "2024-10-27T02:30:00+01:00", "2024-06-01T12:00:00.123456789Z", "8999-12-31T23:59:59Z"]
)


def mix_in_invalid(valid_values, invalid_percent):
    return st.integers(0, 99).flatmap(
        lambda draw: INVALID_VALUES if 40 <= draw < 40 + invalid_percent else valid_values
    )


class SchemaStrategies:
    """`known_values` maps a property's name to strings that refer to stored records, so that requests get far."""

    def __init__(self, known_values, invalid_percent):
        self.known_values = known_values
        self.invalid_percent = invalid_percent

    def build_values(self, schema, name=""):
        return mix_in_invalid(self.build_valid_values(schema, name), self.invalid_percent)

    def build_valid_values(self, schema, name):
        if "$ref" in schema:
            return self.build_valid_values(OPENAPI["components"]["schemas"][schema["$ref"].rsplit("/", 1)[1]], name)
        if options := schema.get("anyOf") or schema.get("oneOf"):
            return st.one_of([self.build_valid_values(option, name) for option in options])
        if "enum" in schema or "const" in schema:
            return st.sampled_from(schema.get("enum") or [schema["const"]])
        match schema["type"]:
            case "object":
                return self.build_objects(schema["properties"], schema.get("required", []))
            case "array" if "prefixItems" in schema:
                return st.tuples(*(self.build_values(item) for item in schema["prefixItems"]))
            case "array":
                return st.lists(
                    self.build_values(schema["items"], name), min_size=schema.get("minItems", 0), max_size=2
                )
            case "string":
                return self.build_strings(schema, name)
            case "integer":
                return st.integers(int(schema.get("minimum", 0)), int(schema.get("maximum", 2**31)))
            case "number":
                return st.floats(schema.get("minimum"), schema.get("maximum"))
            case "boolean":
                return st.booleans()
            case _:
                return st.none()

    def build_objects(self, properties, required_names):
        values = {name: self.build_values(schema, name) for name, schema in properties.items()}
        required = {name: values.pop(name) for name in required_names}
        return st.fixed_dictionaries(required, optional=values)

    def build_strings(self, schema, name):
        if schema.get("format") == "date-time":
            return TIMESTAMPS
        if "0-9a-f" in schema.get("pattern", ""):
            return st.uuids().map(str)
        min_length = schema.get("minLength", 0)
        is_ascii = schema.get("pattern") == PRINTABLE_ASCII
        alphabet = string.punctuation if is_ascii else st.characters(codec="utf-8")
        any_text = st.text(alphabet, min_size=min_length, max_size=min_length + 20)
        longest_text = st.just(("%" if is_ascii else "🚧") * schema.get("maxLength", 1))
        known_values = [st.sampled_from(self.known_values[name]) for _ in range(3) if name in self.known_values]
        return st.one_of(*known_values, any_text, longest_text)
