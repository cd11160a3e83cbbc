"""Parser for schema.org events in a web page or a JSON-LD document."""

import re
import time
from datetime import datetime
from urllib.parse import urlsplit

from setlight.imports.fetching.urls import MAX_URL_LENGTH
from setlight.imports.parsers.listing_dates import parse_listing_date
from setlight.imports.parsers.structured_data import (
    Node,
    NodeGraph,
    extract_html_documents,
    parse_json_ld,
    read_text,
)
from setlight.imports.parsers.text import (
    MAX_DESCRIPTION_LENGTH,
    clean_name,
    split_cancellation_mark,
)
from setlight.imports.parsers.types import (
    UNTITLED_EVENT_LABEL,
    ImportFileError,
    InvalidItemError,
    ParsedEvent,
    ParsedSet,
    ParsedVenue,
    ParseResult,
    SkippedItem,
)
from setlight.imports.parsers.values import clean_url, parse_coordinates, parse_location_text

# A date that is spelled out takes milliseconds to read, and a page can hold thousands.
_MAX_PARSE_SECONDS = 30
_EVENT_TYPE = re.compile(r"(?!Broadcast|Delivery|OnDemand|Publication)\w*Event|Festival")


def parse_json_ld_document(text: str, page_url: str | None = None) -> ParseResult:
    document = parse_json_ld(text)
    if document is None:
        raise ImportFileError("The event data isn’t valid JSON.")
    return _parse_graph(NodeGraph(document), page_url)


def parse_web_page(html: str, page_url: str | None = None) -> ParseResult:
    """Return the page's JSON-LD events, plus the microdata events that do not repeat them."""
    blocks, microdata_items = extract_html_documents(html)
    result = _parse_graph(NodeGraph(blocks), page_url)
    microdata_result = _parse_graph(NodeGraph(microdata_items), page_url)
    json_ld_labels = {event.label.casefold() for event in result.events}
    result.events += [
        event for event in microdata_result.events if event.label.casefold() not in json_ld_labels
    ]
    if not json_ld_labels:
        result.skipped_items += microdata_result.skipped_items
        result.event_links += microdata_result.event_links
    if None in blocks:
        result.skipped_items.append(SkippedItem("Part of the page", "Its event data is damaged."))
    return result


def _parse_graph(graph: NodeGraph, page_url: str | None) -> ParseResult:
    result = ParseResult()
    deadline = time.thread_time() + _MAX_PARSE_SECONDS
    # An event inside `Place.event` or `Event.subEvent` may leave out its location.
    parents_by_event_identity = {
        id(event): node
        for node in graph.nodes
        for event in graph.list_values(node, "event") + graph.list_values(node, "subEvent")
    }
    for node in graph.nodes:
        types = graph.list_types(node)
        if "ListItem" in types and not graph.get_node(node, "item").get("startDate"):
            link = _read_url(graph, graph.get_node(node, "item") or node, page_url, "item")
            is_breadcrumb = "name" in node and "url" not in node
            result.event_links += [link] if link and not is_breadcrumb else []
        if not any(map(_EVENT_TYPE.fullmatch, types)) or not node.keys() & {"name", "startDate"}:
            continue
        if time.thread_time() > deadline:
            raise ImportFileError("The page has too many events to read.")
        try:
            parent = parents_by_event_identity.get(id(node), {})
            result.events.append(_parse_event(graph, node, parent, page_url))
        except InvalidItemError as error:
            label = graph.get_text(node, "name") or UNTITLED_EVENT_LABEL
            result.skipped_items.append(SkippedItem(label, str(error)))
    return result


def _parse_event(graph: NodeGraph, node: Node, parent: Node, page_url: str | None) -> ParsedEvent:
    title, has_cancellation_mark = split_cancellation_mark(graph.get_text(node, "name"))
    event_url = _read_url(graph, node, page_url)
    host = (urlsplit(event_url or page_url or "").hostname or "").removeprefix("www.")
    start_text = graph.get_text(node, "startDate")
    start = parse_listing_date(start_text, host)
    if start is None:
        raise InvalidItemError(
            f"Its date, “{start_text}”, isn’t one we can read." if start_text else "It has no date."
        )
    if not isinstance(start, datetime):
        door_time = graph.get_text(node, "doorTime").rpartition("T")[2]
        start = parse_listing_date(f"{start}T{door_time}", host) or start
    status = graph.get_text(node, "eventStatus") or str(node.get("eventStatus"))
    offers = [offer for offer in graph.list_values(node, "offers") if isinstance(offer, dict)]
    performers = graph.list_values(node, "performer") + graph.list_values(node, "performers")
    names = [clean_name(_read_performer(graph, performer)) for performer in performers]
    return ParsedEvent(
        title=title,
        start=start,
        end=parse_listing_date(graph.get_text(node, "endDate"), host),
        venue=_parse_location(graph, node, parent),
        sets=tuple(ParsedSet(name) for name in names if name),
        is_cancelled=has_cancellation_mark or bool(re.search("Cancell?ed|Postponed", status)),
        ticket_url=next(filter(None, (_read_url(graph, item, page_url) for item in offers)), None)
        or event_url,
        external_id=event_url or graph.get_text(node, "@id") or None,
        description=graph.get_text(node, "description", MAX_DESCRIPTION_LENGTH),
    )


def _read_performer(graph: NodeGraph, performer: object) -> str:
    """A `PerformanceRole` holds the artist in a `performer` property of its own."""
    role_performer = graph.get_text(performer, "performer") if isinstance(performer, dict) else ""
    return role_performer or read_text(performer)


def _read_url(
    graph: NodeGraph, node: Node, page_url: str | None, fallback_property: str = "url"
) -> str | None:
    text = graph.get_text(node, "url", MAX_URL_LENGTH + 1)
    return clean_url(text or graph.get_text(node, fallback_property), page_url)


def _parse_location(graph: NodeGraph, event: Node, parent: Node) -> ParsedVenue:
    for location in graph.list_values(event, "location") or graph.list_values(parent, "location"):
        if isinstance(location, str):
            return parse_location_text(location)
        if isinstance(location, dict) and "VirtualLocation" not in graph.list_types(location):
            return _parse_place(graph, location)
    return _parse_place(graph, parent) if "address" in parent else ParsedVenue()


def _parse_place(graph: NodeGraph, node: Node) -> ParsedVenue:
    postal_address = graph.get_node(node, "address") or node
    street = graph.get_text(postal_address, "streetAddress")
    locality = graph.get_text(postal_address, "addressLocality")
    postal_town = f"{graph.get_text(postal_address, 'postalCode')} {locality}".strip()
    has_town_in_street = bool(locality) and f" {locality}" in street.partition(",")[2]
    address = ", ".join(filter(None, [street, "" if has_town_in_street else postal_town]))
    position = graph.get_node(node, "geo") or node
    venue = ParsedVenue(
        name=clean_name(graph.get_text(node, "name")),
        address=clean_name(address or graph.get_text(node, "address")),
        locality=clean_name(locality),
        country=clean_name(graph.get_text(postal_address, "addressCountry")),
        coordinates=parse_coordinates(
            graph.get_text(position, "latitude"), graph.get_text(position, "longitude")
        ),
        region=clean_name(graph.get_text(postal_address, "addressRegion")),
    )
    # Some sites put the whole address into the name.
    has_only_name = venue == ParsedVenue(venue.name)
    return parse_location_text(venue.name) if venue.name and has_only_name else venue
