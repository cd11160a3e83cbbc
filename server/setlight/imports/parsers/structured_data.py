"""Extraction of schema.org nodes from JSON-LD and microdata, in one shape."""

import json
import re
from collections.abc import Iterator
from typing import Any

from extruct.utils import parse_html
from extruct.w3cmicrodata import MicrodataExtractor

from setlight.imports.parsers.text import MAX_TEXT_LENGTH, clean_text

Node = dict[str, Any]

_JSON_LD_SCRIPTS = "//script[contains(translate(@type, 'LDJSON', 'ldjson'), 'ld+json')]"
_JSON_WRAPPER = re.compile(r"(?://|/\*)? ?(?:<!\[CDATA\[|\]\]>|^<!--|-->$) ?(?:\*/)?")


class NodeGraph:
    """The nodes of a document at any depth, with `@id` references resolved on access."""

    def __init__(self, document: object) -> None:
        self.nodes = list(_iterate_nodes(document))
        self._nodes_by_id: dict[str, Node] = {}
        for node in self.nodes:
            if isinstance(node_id := node.get("@id"), str):
                self._nodes_by_id.setdefault(node_id, {}).update(node)

    def list_values(self, node: Node, name: str) -> list[Any]:
        """Return the values of a property as a list, whether it holds none, one or several."""
        value = node.get(name)
        values = value if isinstance(value, list) else [value]
        return [self._resolve_reference(item) for item in values if item is not None]

    def get_node(self, node: Node, name: str) -> Node:
        return next((item for item in self.list_values(node, name) if isinstance(item, dict)), {})

    def get_text(self, node: Node, name: str, max_length: int = MAX_TEXT_LENGTH) -> str:
        texts = (read_text(value, max_length) for value in self.list_values(node, name))
        return next(filter(None, texts), "")

    def list_types(self, node: Node) -> list[str]:
        """Return the type names without their prefix: "schema:MusicEvent" gives "MusicEvent"."""
        return [
            re.split("[/:#]", read_text(value))[-1] for value in self.list_values(node, "@type")
        ]

    def _resolve_reference(self, value: object) -> object:
        node_id = value.get("@id") if isinstance(value, dict) and "name" not in value else None
        return self._nodes_by_id.get(node_id, value) if isinstance(node_id, str) else value


def read_text(value: object, max_length: int = MAX_TEXT_LENGTH) -> str:
    """Return a literal as text, or the name of a node."""
    if isinstance(value, dict):
        value = value.get("@value") or value.get("name")
    if isinstance(value, list):
        value = value[0] if value else None
    return clean_text(str(value), max_length) if isinstance(value, str | int | float) else ""


def parse_json_ld(text: str) -> object:
    """Return the decoded document, or None if it is malformed."""
    try:
        return json.loads(_JSON_WRAPPER.sub("", text.strip()).strip("; \r\n\t"), strict=False)
    except (ValueError, RecursionError):
        return None


def extract_html_documents(html: str) -> tuple[list[object], list[object]]:
    """Return the JSON-LD blocks of a page (None for a malformed one) and its microdata items."""
    # The wrapper keeps lxml from refusing a page that has no element.
    tree = parse_html(f"<html>{html}".encode(errors="replace"), encoding="UTF-8")
    blocks = [parse_json_ld(script.text or "") for script in tree.xpath(_JSON_LD_SCRIPTS)]
    try:
        items = MicrodataExtractor().extract_items(tree, base_url=None)
        return blocks, [_convert_microdata(item) for item in items]
    except (ValueError, RecursionError):
        # extruct raises these for an invalid URL in an item, and for items that contain themselves.
        return [*blocks, None], []


def _convert_microdata(value: object) -> object:
    if isinstance(value, list):
        return [_convert_microdata(item) for item in value]
    if not isinstance(value, dict):
        return value
    properties = value.get("properties", {})
    return {
        "@type": value.get("type"),
        "name": value.get("value"),
        **{name: _convert_microdata(item) for name, item in properties.items()},
    }


def _iterate_nodes(document: object) -> Iterator[Node]:
    pending_values = [document]
    while pending_values:
        value = pending_values.pop()
        if isinstance(value, dict):
            yield value
            pending_values.extend(reversed(value.values()))
        elif isinstance(value, list):
            pending_values.extend(reversed(value))
